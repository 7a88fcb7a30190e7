import { stem } from 'porter2';
import { IRREGULAR_GROUPS, parseWordGroups } from './irregularForms';

// In the Bible these would match too many unrelated verses, as "leave" would "the left hand".
const JOURNAL_ONLY_GROUPS = parseWordGroups(`
  anger angry angrily, become became, buy bought, catch caught, die death deaths dead,
  drink drank drunk drunken, drive drove driven, envy envious, feel felt, get got gotten,
  go goes went gone, grow grew grown, hate hatred, hold held, leave left, lie liar liars,
  life lives, lonely loneliness, lose lost loss, marry marriage marriages, mean meant, meet met,
  pay paid, run ran, say said, sell sold, shake shook shaken, sit sat, spend spent, strike struck,
  think thought thoughts, throw threw thrown, understand understood, wake woke woken`);

const SUFFIXES = `
  s e d es ed ing ings y ly ely ness eness liness ful eful fully fulness ment ments ement
  ion ions ation ations ate ates ated ating al ance ence ant ent ive ity ous er ers
  eing ingly edly able ably ally ently ously ic ered ering als ents ences ities ives ements`
  .trim()
  .split(/\s+/);

/** Returns `word` and its possible forms. Most are not real words, and so match nothing. */
export function listWordForms(word: string): string[] {
  const regularForms = listRegularForms(word);
  const irregularGroup = [...JOURNAL_ONLY_GROUPS, ...IRREGULAR_GROUPS].find(
    (group) => group.includes(word) || regularForms.includes(group[0] ?? '')
  );
  const [baseForm, ...irregularForms] = irregularGroup ?? [];
  if (!baseForm) return regularForms;
  return [...new Set([...regularForms, ...listRegularForms(baseForm), ...irregularForms])];
}

/** Inverts the stemmer: appends each suffix to the stem, and keeps what stems back to it. */
function listRegularForms(word: string): string[] {
  if (!/^[a-z]{2,}$/.test(word)) return [word];
  const wordStem = stem(word);
  const doubledRoot = wordStem.replace(/[bdglmnprt]$/, '$&$&');
  const rootWithY = wordStem.replace(/ie?$/, 'y');
  const candidates = [
    word,
    wordStem,
    ...SUFFIXES.map((suffix) => wordStem + suffix),
    `${wordStem.replace(/e$/, '')}ing`,
    `${doubledRoot}ed`,
    `${doubledRoot}ing`,
    rootWithY,
    `${rootWithY}s`,
    `${rootWithY}ing`,
  ];
  return [...new Set(candidates)].filter((candidate) => stem(candidate) === wordStem);
}
