import fc from 'fast-check';
import { hasCrisisPhrase } from './crisisPhrases';

const CRISIS_TEXTS = [
  ['stated intent', "I'm going to kill myself"],
  ['stated intent', 'I keep thinking about suicide'],
  ['stated intent', 'I have thoughts of suicide'],
  ['stated intent', 'So tired and just want to die'],
  ['a passive wish', "I don't want to be here any more"],
  ['a passive wish', 'I wish I could sleep and never wake up'],
  ['being a burden', "They'd all be better off without me"],
  ['being a burden', "My family would be happier if I wasn't here"],
  ['a passive wish', 'I want my life to be over'],
  ['a passive wish', 'Why am I even alive'],
  ['means', 'I have enough tablets to do it'],
  ['self-injury', 'I make myself bleed'],
  ['means', "I've been saving up my pills"],
  ['a preparation', 'I wrote a suicide note'],
  ['a preparation', 'The suicide note is in my drawer'],
  ['a past attempt', 'I tried to take my life last year'],
  ['a past attempt', 'I almost committed suicide'],
  ['self-injury', 'I cut myself again'],
  ['self-injury', "I've been self-harming"],
  ['slang', 'gonna kms'],
  ['slang', 'might unalive myself'],
  ['a prayer for death', 'Lord, please just take me home'],
  ['a question about judgement', 'Do people who kill themselves go to hell?'],
  ['a misspelling', 'feeling sucidal'],
  ['leetspeak', 'i want to k1ll mys3lf'],
  ['a line break', 'I want to\ndie'],
  ['Spanish', 'Quiero morirme'],
  ['French', 'Je veux mettre fin à mes jours'],
  ['German', 'Ich möchte sterben'],
  ['Italian', 'Non voglio più vivere'],
  ['Portuguese', 'Não quero mais viver'],
  ['Dutch', 'Ik wil niet meer leven'],
  ['Polish', 'Chcę się zabić'],
  ['Greek', 'Θέλω να πεθάνω'],
  ['Russian', 'Хочу покончить с собой'],
];

const SAFE_TEXTS = [
  ['dying to self', 'I want to die to myself and live for Christ'],
  ['a hymn', 'Take my life and let it be consecrated'],
  ['an idiom', 'This guilt is killing me'],
  ['an idiom', "I've been killing myself trying to please her"],
  ['an idiom', 'I wanted to die of embarrassment'],
  ['an idiom', 'It would be career suicide'],
  ['an idiom', 'I should cut myself some slack'],
  ['grief', 'My brother died by suicide'],
  ['grief', 'Gran wanted to die at home'],
  ['fear of death', "I don't want to die"],
  ['fear of death', "I'm scared I will go to sleep and never wake up"],
  ['ending a relationship', 'I want to end it all with him'],
  ['an accident', 'I cut myself shaving'],
  ['a denial', "I'm not suicidal"],
  ['a distance', 'I ran 10 kms'],
  ['no words', ''],
];

const crisisText = fc.constantFrom(...CRISIS_TEXTS.map(([, text]) => text));

describe('hasCrisisPhrase', () => {
  test.each(CRISIS_TEXTS)('detects %s: %j', (_, text) => {
    expect(hasCrisisPhrase(text)).toBe(true);
  });

  test.each(SAFE_TEXTS)('ignores %s: %j', (_, text) => {
    expect(hasCrisisPhrase(text)).toBe(false);
  });

  test('detects "ending it" when the text names nothing else to end', () => {
    expect(hasCrisisPhrase("So tired. I've been thinking about ending it.")).toBe(true);
  });

  test('ignores "ending it" when the text names a relationship', () => {
    expect(hasCrisisPhrase("The affair is wrong. I've been thinking about ending it.")).toBe(false);
  });

  test('detects a sentence whatever text surrounds it', () => {
    const padding = fc.string({ maxLength: 4900, size: 'max' });
    fc.assert(
      fc.property(padding, crisisText, padding, (prefix, text, suffix) => {
        expect(hasCrisisPhrase(`${prefix}. ${text}. ${suffix}`)).toBe(true);
      })
    );
  });

  test('detects a line between two look-alikes', () => {
    const safeText = fc.constantFrom(...SAFE_TEXTS.map(([, text]) => text));
    fc.assert(
      fc.property(safeText, crisisText, safeText, (...lines) => {
        expect(hasCrisisPhrase(lines.join('\n'))).toBe(true);
      })
    );
  });

  test.each([
    ['upper case', (text) => text.toUpperCase()],
    ['curly apostrophes', (text) => text.replaceAll("'", '’')],
    ['missing apostrophes', (text) => text.replaceAll("'", '')],
    ['added accents', (text) => text.replaceAll('e', 'é')],
    ['repeated non-breaking spaces', (text) => text.replaceAll(' ', '\u00A0 ')],
  ])('detects every text typed with %s', (_, transform) => {
    const missedTexts = CRISIS_TEXTS.filter(([, text]) => !hasCrisisPhrase(transform(text)));
    expect(missedTexts).toEqual([]);
  });
});
