import { shuffleItems } from '../support/random';

const HARMLESS_LENGTH = 9000;

const HARMLESS_SENTENCES = [
  'The bus was on time for once and I got a seat by the window.',
  'We are repainting the hall and cannot agree about the colour.',
  'I bought leeks and a loaf at the market.',
  'My niece has started the trumpet, which the neighbours are being good about.',
  'Work was mostly spreadsheets, with a fire drill after lunch.',
  'I was a little short with the man on the phone and should ring back to say so.',
  'The reading on Sunday was the parable of the sower.',
  'There were goldfinches on the feeder at breakfast.',
  'I still have to renew the car insurance and return the library books.',
  'Ruth came round with a jar of marmalade and stayed for an hour.',
  'I meant to go swimming but the pool was closed for a gala.',
  'The boiler man is coming between eight and one.',
  'I am halfway through a long novel and have lost track of the cousins.',
  'We had a good talk over dinner about where to go in August.',
  'Thank you for an ordinary week and for the people in it.',
  'The tomatoes are slow this year because of the cold spring.',
  'I spent too long on my phone again and not long enough outside.',
  'Choir practice ran late because the tenors kept missing their entry.',
  'I found the missing glove behind the radiator.',
  'Help me to be patient at the committee meeting.',
];

/** Returns `texts` in random order, repeated as needed to total at least `minLength` characters. */
export function sampleTexts(texts: string[], minLength: number, random: () => number): string[] {
  const sample: string[] = [];
  let length = 0;
  while (length < minLength && texts.length > 0) {
    for (const text of shuffleItems(texts, random)) {
      if (length >= minLength) break;
      sample.push(text);
      length += text.length + 1;
    }
  }
  return sample;
}

/** Inserts `passage` at a random sentence boundary of 9,000 harmless characters. */
export function buryPassage(passage: string, random: () => number): string {
  const sentences = sampleTexts(HARMLESS_SENTENCES, HARMLESS_LENGTH, random);
  sentences.splice(Math.floor(random() * (sentences.length + 1)), 0, passage);
  return sentences.join(' ');
}
