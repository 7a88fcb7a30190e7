import { stem } from 'porter2';

// Forms that suffix rules cannot relate. Each group starts with its regularly inflected base form.
const IRREGULAR_GROUPS = `
  anger angry angrily, anxious anxiety anxieties, become became, begin began begun,
  believe belief beliefs, break broke broken, bring brought, buy bought, catch caught,
  child children childrens, choose chose chosen, come came, die death deaths dead,
  drink drank drunk drunken, drive drove driven, eat ate eaten, envy envious, fall fell fallen,
  feel felt, fight fought, find found, forget forgot forgotten, forgive forgave forgiven,
  get got gotten, give gave given, go goes went gone, greed greedy, grieve grief,
  grow grew grown, guilt guilty, hate hatred, hear heard, hide hid hidden, hold held,
  jealous jealousy, keep kept, know knew known, leave left, lie liar liars, life lives,
  lonely loneliness, lose lost loss, make made, man men, marry marriage marriages, mean meant,
  meet met, pay paid,
  pray prayer prayers, pride proud, run ran, say said, see saw seen, seek sought, sell sold,
  send sent, shake shook shaken, shame ashamed, sin sinner sinners, sit sat, sleep slept,
  speak spoke spoken, spend spent, stand stood, steal stole stolen, strike struck,
  swear swore sworn, take took taken, teach taught, tell told, tempt temptation temptations,
  think thought thoughts, throw threw thrown, understand understood, wake woke woken, weep wept,
  wife wives, woman women, write wrote written`;

const SUFFIXES = `
  s e d es ed ing ings y ly ely ness eness liness ful eful fully fulness ment ments ement
  ion ions ation ations ate ates ated ating al ance ence ant ent ive ity ous er ers
  eing ingly edly able ably ally ently ously ic ered ering als ents ences ities ives ements`;

/** Returns `word` and its possible forms. Most are not real words, and so match nothing. */
export function listWordForms(word: string): string[] {
  const regularForms = listRegularForms(word);
  const irregularGroup = IRREGULAR_GROUPS.split(',')
    .map(splitOnWhitespace)
    .find((group) => group.includes(word) || regularForms.includes(group[0] ?? ''));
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
    ...splitOnWhitespace(SUFFIXES).map((suffix) => wordStem + suffix),
    `${wordStem.replace(/e$/, '')}ing`,
    `${doubledRoot}ed`,
    `${doubledRoot}ing`,
    rootWithY,
    `${rootWithY}s`,
    `${rootWithY}ing`,
  ];
  return [...new Set(candidates)].filter((candidate) => stem(candidate) === wordStem);
}

function splitOnWhitespace(text: string): string[] {
  return text.trim().split(/\s+/);
}
