/** Irregular contractions, texting forms, and contractions typed without an apostrophe. */
const SPELLINGS_BY_EXPANSION = {
  'are not': 'arent',
  'can not': "can't cant cannot",
  'could have': 'couldve coulda',
  'could not': 'couldnt',
  'did not': 'didnt',
  'do not': 'dont',
  'do not know': 'dunno',
  'does not': 'doesnt',
  'going to': 'gonna gunna',
  'got to': 'gotta',
  'had not': 'hadnt',
  'has not': 'hasnt',
  'have not': 'havent',
  'he is': "he's hes",
  'i am': 'im',
  'i am going to': "imma i'ma",
  'i have': 'ive',
  'i would': 'id',
  'is not': "isnt ain't aint",
  'it is': "it's",
  'let us': "let's",
  'she is': "she's shes",
  'shall not': "shan't shant",
  'should have': 'shouldve shoulda',
  'should not': 'shouldnt',
  'that is': "that's thats",
  'there is': "there's theres",
  'they are': 'theyre',
  'they have': 'theyve',
  'they will': 'theyll',
  'they would': 'theyd',
  'trying to': 'tryna',
  'want to': 'wanna wana',
  'was not': 'wasnt',
  'were not': 'werent',
  'what is': "what's whats",
  'will not': "won't wont",
  'would have': 'wouldve woulda',
  'would not': 'wouldnt',
  'you are': 'youre',
  'you will': 'youll',
  'you would': 'youd',
};

const SUFFIX_EXPANSIONS: Record<string, string> = {
  "n't": ' not',
  "'m": ' am',
  "'re": ' are',
  "'ve": ' have',
  "'ll": ' will',
  "'d": ' would',
};

/** Inverts `{replacement: 'spelling spelling'}` into a map from each spelling to its replacement. */
export function indexSpellings(spellingsByReplacement: Record<string, string>) {
  return new Map(
    Object.entries(spellingsByReplacement).flatMap(([replacement, spellings]) =>
      spellings.split(' ').map((spelling) => [spelling, replacement] as const)
    )
  );
}

const EXPANSIONS = indexSpellings(SPELLINGS_BY_EXPANSION);

/** Expands contractions in folded text. "'d" is always "would", and a pronoun's "'s" is "is". */
export function expandContractions(foldedText: string): string {
  return foldedText.replace(
    /[a-z]+(?:'[a-z]+)*/g,
    (word) =>
      EXPANSIONS.get(word) ??
      word.replace(/(?:n't|'m|'re|'ve|'ll|'d)\b/g, (suffix) => SUFFIX_EXPANSIONS[suffix] ?? suffix)
  );
}
