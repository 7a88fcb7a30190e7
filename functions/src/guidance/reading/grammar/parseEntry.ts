import { splitSentences } from '../../../language/sentences';
import { parseTerms } from '../lexicons/parseTerms';
import wordForms from '../lexicons/wordForms.json';
import { tokenizeSentence, type Token } from './tokenize';
import {
  CLAUSE_BREAK,
  CLAUSE_OPENERS,
  getLemma,
  isPastForm,
  isProgressiveForm,
  NEGATORS,
  PREPOSITIONS,
} from './words';

/** Who acts in a clause. Diary style leaves the subject unstated: "Lied again today". */
export type Actor = 'writer' | 'both' | 'other' | 'god' | 'unstated';

export type ParsedToken = Token & { clauseIndex: number; actor: Actor; isNegated: boolean };
export type ParsedSentence = { text: string; tokens: ParsedToken[] };

const NEGATION_SCOPE = 3;
const REPORTING_VERBS = new Set(parseTerms(wordForms.reportingVerbs).map(getLemma));
// "I can't stop lying" and "I didn't mean to shout" both admit the act.
const NEGATION_BREAKERS = new Set(parseTerms(wordForms.negationBreakers).map(getLemma));
// So do "I shouldn't have lied" and "I wish I hadn't lied".
const REGRET_MARKERS = new Set(['should', 'wish']);
const FINITE_VERBS = new Set(['is', 'was', 'are', 'were', 'has', 'keeps', 'will', 'says', 'died']);

export function parseEntry(text: string): ParsedSentence[] {
  return splitSentences(text)
    .map(parseSentence)
    .filter(({ tokens }) => tokens.length > 0);
}

/** Marks each token with the actor of its clause and with whether it is negated. */
function parseSentence(text: string): ParsedSentence {
  const tokens = tokenizeSentence(text);
  const parsedTokens: ParsedToken[] = [];
  let actor: Actor = hasWriterAsFirstObject(tokens) ? 'other' : 'unstated';
  let clauseIndex = 0;
  let negatedTokenCount = 0;

  for (const [index, token] of tokens.entries()) {
    const subject = readSubject(tokens, index, actor);
    actor = subject ?? actor;
    if (CLAUSE_OPENERS.has(token.word)) clauseIndex++;
    if (subject || CLAUSE_OPENERS.has(token.word) || NEGATION_BREAKERS.has(token.lemma)) {
      negatedTokenCount = 0;
    }
    parsedTokens.push({ ...token, clauseIndex, actor, isNegated: negatedTokenCount > 0 });
    negatedTokenCount = startsNegation(tokens, index) ? NEGATION_SCOPE : negatedTokenCount - 1;
  }
  return { text, tokens: parsedTokens };
}

/** In "Sam lied to me" the name is an unknown word, but "me" shows that the writer did not act. */
function hasWriterAsFirstObject(tokens: Token[]): boolean {
  const firstParticipant = tokens.find(
    ({ word, mention }) => mention || CLAUSE_OPENERS.has(word) || ['i', 'we', 'me'].includes(word)
  );
  return firstParticipant?.word === 'me';
}

function readSubject(tokens: Token[], index: number, currentActor: Actor): Actor | null {
  const token = tokens[index];
  if (!token) return null;
  if (token.word === 'i') return 'writer';
  if (token.word === 'we') return 'both';
  if (['he', 'she', 'they'].includes(token.word)) return 'other';
  if (token.word === 'who' && tokens[index - 1]?.mention) return 'other';

  const isGod = token.classes.includes('@god');
  if (!isGod && !token.mention?.noun && token.word !== 'his') return null;
  if (!isInSubjectPosition(tokens, index, currentActor)) return null;
  if (!isGod) return 'other';
  return tokens[index + 1]?.word === CLAUSE_BREAK ? null : 'god';
}

function isInSubjectPosition(tokens: Token[], index: number, currentActor: Actor): boolean {
  const previous = tokens[index - 1];
  if (!previous || CLAUSE_OPENERS.has(previous.word)) return true;
  if (PREPOSITIONS.has(previous.word)) return false;
  if (REPORTING_VERBS.has(previous.lemma)) return true;
  if (FINITE_VERBS.has(tokens[index + 1]?.word ?? '')) return true;
  const followsVerb = isPastForm(previous.word) || isProgressiveForm(previous.word);
  return currentActor === 'unstated' && !followsVerb;
}

function startsNegation(tokens: Token[], index: number): boolean {
  if (!NEGATORS.has(tokens[index]?.word ?? '')) return false;
  return !tokens
    .slice(Math.max(0, index - 2), index)
    .some(({ lemma }) => REGRET_MARKERS.has(lemma));
}
