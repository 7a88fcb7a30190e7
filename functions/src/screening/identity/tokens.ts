import { findMatches, type Span } from '@/core/wall/contactDetailsSpans';
import { loadOnce } from '../../language/loadOnce';
import { classifyWord, resemblesWord, loadLexicon, type Lexicon, type WordKind } from './lexicon';
import { NAMES_IN_DICTIONARY } from './wordLists';

// An apostrophe joins "O'Neil" and "didn't". Other suffixes, such as "'s", belong to no token.
const WORD = /(?<![\p{L}\d]|[\p{L}\d]')(?:[OoDd]'(?=\p{L}{3}))?\p{L}+(?:(?<=n)'t)?(?![\p{L}\d])/giu;
const SENTENCE_START = /(?:^|[.!?:\n>]|,? ["'(]|\p{Extended_Pictographic})[^\p{L}\d,]*$/u;
const ABBREVIATION_BEFORE = /(?:^| )(?:[b-hj-tv-z]|mrs?|ms|dr|fr|rev|st)\. $/;
const TITLE_CASE_FRACTION = 0.6;
const MIN_TITLE_CASE_WORD_COUNT = 4;

export type Token = Span & {
  /** Folded, so in lower case. */
  word: string;
  kind: WordKind;
  /** The text on either side of the token, in lower case. */
  before: string;
  after: string;
  /** False where a capital says nothing: in an all-capitals word, or a word in Title Case text. */
  isCapitalised: boolean;
  isAcronym: boolean;
  startsSentence: boolean;
  /** A place, nationality or organisation. */
  isPlaceOrGroup: boolean;
  isSurname: boolean;
  isPluralSurname: boolean;
  isBiblical: boolean;
  resemblesWord: boolean;
};

/** Takes text that is folded but keeps its letter case, as `findInFoldedText` supplies it. */
export type Tokenizer = (text: string) => Token[];

type TaggedPhrase = { offset: { start: number; length: number } };

function createToken(text: string, span: Span, lexicon: Lexicon): Omit<Token, 'isPlaceOrGroup'> {
  const spelling = text.slice(span.start, span.end);
  const word = spelling.toLowerCase();
  const kind = word.endsWith("n't") ? 'word' : classifyWord(word, lexicon);
  const before = text
    .slice(0, span.start)
    .toLowerCase()
    .replace(/[ \t]+/g, ' ');
  const isUpperCase = spelling !== word && spelling === spelling.toUpperCase() && word.length > 1;
  return {
    ...span,
    word,
    kind,
    before,
    after: text
      .slice(span.end)
      .toLowerCase()
      .replace(/[ \t]+/g, ' '),
    isCapitalised: /^\p{Lu}/u.test(spelling) && !isUpperCase,
    isAcronym: isUpperCase && word.length <= 4,
    startsSentence: SENTENCE_START.test(before) && !ABBREVIATION_BEFORE.test(before),
    isSurname: lexicon.surnames.has(word),
    isPluralSurname: word.endsWith('s') && lexicon.surnames.has(word.slice(0, -1)),
    isBiblical: lexicon.biblicalNames.has(word),
    resemblesWord: (kind === 'unknown' || kind === 'name') && resemblesWord(word, lexicon),
  };
}

function isTitleCase(tokens: Token[]): boolean {
  const words = tokens.filter(({ kind, word }) => kind === 'word' && word.length > 1);
  const capitalisedCount = words.filter((token) => token.isCapitalised).length;
  return (
    capitalisedCount >= MIN_TITLE_CASE_WORD_COUNT &&
    capitalisedCount > words.length * TITLE_CASE_FRACTION
  );
}

function isInside(span: Span, phrases: TaggedPhrase[]): boolean {
  return phrases.some(
    ({ offset }) => span.start >= offset.start && span.start < offset.start + offset.length
  );
}

export const loadTokenizer = loadOnce(async (): Promise<Tokenizer> => {
  const [lexicon, { default: nlp }] = await Promise.all([loadLexicon(), import('compromise/two')]);
  return (text) => {
    const document = nlp(text);
    const findTagged = (tags: string): TaggedPhrase[] =>
      document.match(tags).json({ offset: true });
    const placesAndGroups = findTagged('(#Country|#City|#Region|#Demonym|#SportsTeam)');
    const givenNames = findTagged('(#MaleName|#FemaleName)');
    const tokens = findMatches(text, [WORD]).map((span): Token => {
      const token = createToken(text, span, lexicon);
      const isPlaceOrGroup = isInside(span, placesAndGroups);
      const isCommonName =
        NAMES_IN_DICTIONARY.has(token.word) ||
        ((token.kind === 'unknown' || token.kind === 'name') && isInside(span, givenNames));
      return isCommonName
        ? { ...token, isPlaceOrGroup, kind: 'name', resemblesWord: false }
        : { ...token, isPlaceOrGroup };
    });
    if (!isTitleCase(tokens)) return tokens;
    return tokens.map((token) =>
      token.kind === 'name' || token.kind === 'unknown' ? token : { ...token, isCapitalised: false }
    );
  };
});
