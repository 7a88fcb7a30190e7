export interface WordToken {
  /** Lower case, without apostrophes. */
  word: string;
  start: number;
  end: number;
}

const WORD = /[a-z0-9]+(?:'[a-z]+)*/g;
const LORD_FORMS = new Set(['lord', 'lords']);

// The apostrophe is optional except where the result is another word: "well", "hell", "were".
const CONTRACTIONS = new Map<string, string[]>([
  ...expandSuffix(
    'do does did is are was were has have had could would should must',
    ["n't", 'nt'],
    'not'
  ),
  ...expandSuffix('you they', ["'ll", 'll'], 'will'),
  ...expandSuffix('i we he she it', ["'ll"], 'will'),
  ...expandSuffix('i you we they', ["'ve", 've'], 'have'),
  ...expandSuffix('you they', ["'re", 're'], 'are'),
  ...expandSuffix('we', ["'re"], 'are'),
  ...expandSuffix('i', ["'m", 'm'], 'am'),
  ...expandSuffix('can', ["'t", 't', 'not'], 'not'),
  ["won't", ['will', 'not']],
  ['wont', ['will', 'not']],
]);

function expandSuffix(bases: string, suffixes: string[], expansion: string): [string, string[]][] {
  return bases
    .split(' ')
    .flatMap((base) =>
      suffixes.map((suffix): [string, string[]] => [base + suffix, [base, expansion]])
    );
}

/**
 * Splits unaccented text into words with their offsets. A contraction becomes two words, so that
 * "do not" matches "don’t". "The Lord" becomes one, so that a phrase with it matches "Yahweh".
 */
export function tokenizeWords(text: string): WordToken[] {
  const tokens: WordToken[] = [];
  for (const match of text.toLowerCase().replace(/’/g, "'").matchAll(WORD)) {
    const [spelling] = match;
    const start = match.index;
    const end = start + spelling.length;

    for (const word of CONTRACTIONS.get(spelling) ?? [spelling.replace(/'/g, '')]) {
      if (LORD_FORMS.has(word) && tokens[tokens.length - 1]?.word === 'the') tokens.pop();
      tokens.push({ word, start, end });
    }
  }
  return tokens;
}
