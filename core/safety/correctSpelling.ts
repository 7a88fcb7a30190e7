import { indexSpellings } from './expandContractions';

const MISSPELLINGS = indexSpellings({
  about: 'abt',
  anymore: 'anymor anymoar anymroe',
  because: 'bc cuz coz becuase',
  better: 'beter bettr',
  burden: 'burdon burdan berden',
  cutting: 'cuting',
  dead: 'ded',
  disappear: 'dissapear disapear dissappear',
  dying: 'dieing',
  everyone: 'everybody evryone every1',
  kill: 'kil kll k*ll ki*l k**l',
  'kill myself': 'killmyself',
  killing: 'kiling killin k*lling',
  myself: 'myslef mysef myselfe mysel meself myselff mysefl mysself myseld',
  nobody: 'noone no1',
  overdose: 'overdoze overdos',
  please: 'pls plz',
  someone: 'somebody some1',
  suicidal: 'suicidel sucidal suicdal suisidal suicidle suacidal suiscidal sewerslidal',
  suicide: 'sucide suicde suiside suacide suicied suecide suiscide sewerslide s*icide su*cide',
  thinking: 'thinkin',
  tonight: 'tonite 2night 2nite',
  want: 'wnat',
  you: 'u',
});

/** Words so distinctive that no slip of one key turns them into another English word. */
const TYPO_TOLERANT_WORDS = ['suicide', 'suicidal', 'myself', 'overdose', 'attempt', 'anymore'];

/** Returns `word` with each letter in turn omitted, doubled, or swapped with the next. */
function listTypos(word: string): string[] {
  return [...word].flatMap((letter, index) => {
    const prefix = word.slice(0, index);
    const suffix = word.slice(index + 1);
    return [
      prefix + suffix,
      prefix + letter + letter + suffix,
      prefix + suffix.charAt(0) + letter + suffix.slice(1),
    ];
  });
}

const CORRECTIONS = new Map([
  ...TYPO_TOLERANT_WORDS.flatMap((word) => listTypos(word).map((typo) => [typo, word] as const)),
  ...MISSPELLINGS,
]);

const LEET_LETTERS: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '3': 'e',
  '4': 'a',
  '5': 's',
  '7': 't',
  '!': 'i',
  '@': 'a',
  $: 's',
};

/** A number, with an optional currency sign or unit: "$40", "3am", "1st". */
const QUANTITY = /^\$?\d+(?:am|pm|st|nd|rd|th|s|k|mg|mph)?$/;

/** Returns the standard spelling of one folded word, undoing leetspeak and stretched letters. */
export function correctSpelling(word: string): string {
  if (QUANTITY.test(word)) return word;
  const decodedWord = word
    .replace(/11/g, 'll')
    .replace(/[013457!@$]/g, (symbol) => LEET_LETTERS[symbol] ?? symbol)
    .replace(/([a-z])\1{2,}/g, (_, letter: string) => (letter === 'l' ? 'll' : letter));
  return CORRECTIONS.get(word) ?? CORRECTIONS.get(decodedWord) ?? decodedWord;
}
