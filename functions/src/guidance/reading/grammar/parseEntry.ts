import { splitSentences } from '../../../language/sentences';
import { parseTerms } from '../lexicons/parseTerms';
import wordForms from '../lexicons/wordForms.json';
import { isOthersAct, readInitialActor, readSubject, type Actor } from './actors';
import { tokenizeSentence, type Token } from './tokenize';
import { CLAUSE_OPENERS, getLemma } from './words';

export type ParsedToken = Token & {
  clauseIndex: number;
  actor: Actor;
  isNegated: boolean;
  /** True for what is wanted, feared or yet to come: "I nearly hit him". */
  isHypothetical: boolean;
};

export type ParsedSentence = { text: string; tokens: ParsedToken[] };

const NEGATION_SCOPE = 3;
const NEGATORS = new Set(parseTerms(wordForms.negators));
const HYPOTHETICAL_MARKERS = new Set(parseTerms(wordForms.hypotheticalMarkers).map(getLemma));
// "I can't stop lying" and "I didn't mean to shout" both admit the act.
const NEGATION_BREAKERS = new Set(parseTerms(wordForms.negationBreakers).map(getLemma));
// So do "I shouldn't have lied" and "I wish I hadn't lied".
const REGRET_MARKERS = new Set(['should', 'wish']);

export function parseEntry(text: string): ParsedSentence[] {
  return splitSentences(text)
    .map(parseSentence)
    .filter(({ tokens }) => tokens.length > 0);
}

export function parseSentence(text: string): ParsedSentence {
  const tokens = tokenizeSentence(text);
  const parsedTokens: ParsedToken[] = [];
  let actor = readInitialActor(tokens);
  let clauseIndex = 0;
  let negationEndIndex = -1;
  let isHypothetical = false;

  for (const [index, token] of tokens.entries()) {
    const subject = readSubject(tokens, index, actor);
    const opensClause = CLAUSE_OPENERS.has(token.word);
    actor = subject ?? actor;
    if (opensClause) {
      clauseIndex++;
      isHypothetical = false;
    }
    if (subject || opensClause || NEGATION_BREAKERS.has(token.lemma)) negationEndIndex = -1;

    const isNegated = index <= negationEndIndex;
    const tokenActor = isOthersAct(tokens, index) ? 'other' : actor;
    parsedTokens.push({ ...token, clauseIndex, actor: tokenActor, isNegated, isHypothetical });

    if (HYPOTHETICAL_MARKERS.has(token.lemma)) isHypothetical = true;
    if (!NEGATORS.has(token.word) || isDoubleNegative(tokens, index)) continue;
    if (followsRegretMarker(tokens, index)) isHypothetical = false;
    else negationEndIndex = index + NEGATION_SCOPE;
  }
  return { text, tokens: parsedTokens };
}

/** True for "without" in "I cannot sleep without drinking". */
function isDoubleNegative(tokens: Token[], index: number): boolean {
  return (
    tokens[index]?.word === 'without' && tokens.slice(0, index).some(({ word }) => word === 'not')
  );
}

function followsRegretMarker(tokens: Token[], index: number): boolean {
  return tokens.slice(Math.max(0, index - 2), index).some(({ lemma }) => REGRET_MARKERS.has(lemma));
}

export function joinSentences(sentences: ParsedSentence[]): string {
  return sentences.map(({ text }) => text).join(' ');
}
