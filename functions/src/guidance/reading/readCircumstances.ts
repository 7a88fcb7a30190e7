import { circumstanceSchema, type Circumstance } from '@/core/guidance/themeContent';
import type { ThemeId } from '@/core/guidance/themes';
import { matchThemeConcepts } from './concepts';
import type { ParsedSentence, ParsedToken } from './grammar/parseEntry';
import { createPatternMatcher, type PatternMatch } from './grammar/patterns';
import { isPastForm, isProgressiveForm } from './grammar/words';
import cues from './lexicons/circumstances.json';
import { parseTerms } from './lexicons/parseTerms';
import { isAccusing, isWritersAct } from './stance';

const matchAnywhere = createPatternMatcher(Object.entries(cues.anywhere));
const matchAfterOwnWrong = createPatternMatcher(Object.entries(cues.afterOwnWrong));
const matchBesideTheMatter = createPatternMatcher(Object.entries(cues.besideTheMatter));
const HYPOTHETICAL_MARKERS = new Set(parseTerms(cues.hypotheticalMarkers));
const SHORT_SPANS = new Set(parseTerms(cues.shortSpans));

export function readCircumstances(sentences: ParsedSentence[], theme: ThemeId): Circumstance[] {
  const found = new Set(sentences.flatMap(({ tokens }) => listCues(tokens, theme)));
  // Admitted to one person and hidden from another: an opening for either would be half wrong.
  if (found.has('hidden') && found.has('admitted')) {
    found.delete('hidden');
    found.delete('admitted');
  }
  // Something that began long ago and still recurs is not in the past.
  if (found.has('again')) found.delete('long_ago');
  return circumstanceSchema.options.filter((circumstance) => found.has(circumstance));
}

function listCues(tokens: ParsedToken[], theme: ThemeId): string[] {
  const matterTokens = matchThemeConcepts(tokens, theme)
    .filter(({ head }) => !isAccusing(theme) || isWritersAct(head))
    .map(({ head }) => head);
  const matches = [
    ...matchAnywhere(tokens),
    ...(isAccusing(theme) ? matchAfterOwnWrong(tokens) : []),
    ...matchBesideTheMatter(tokens).filter(({ head }) =>
      getClause(tokens, head).some((token) => matterTokens.includes(token))
    ),
  ];
  const labels = matches.filter((match) => isAsserted(match, tokens)).map(({ label }) => label);
  return matterTokens.some((token) => isHabitual(token, tokens)) ? [...labels, 'again'] : labels;
}

/** Rejects "I will never see her again", "should I apologise" and "two years ago". */
function isAsserted(match: PatternMatch<string>, tokens: ParsedToken[]): boolean {
  const clause = getClause(tokens, match.head);
  const precedingWords = clause.slice(0, clause.indexOf(match.head)).map(({ word }) => word);
  if (precedingWords.some((word) => HYPOTHETICAL_MARKERS.has(word))) return false;
  if (match.label === 'admitted') return match.tokens.some(({ word }) => isPastForm(word));
  if (match.label === 'long_ago') {
    return !precedingWords.slice(-2).some((word) => SHORT_SPANS.has(word));
  }
  return !match.head.isNegated;
}

/** True for the verb in "I keep lying". */
function isHabitual(token: ParsedToken, tokens: ParsedToken[]): boolean {
  return tokens[tokens.indexOf(token) - 1]?.word === 'keep' && isProgressiveForm(token.word);
}

/** Returns the tokens from the clause opener at or before `token` up to the next opener. */
function getClause(tokens: ParsedToken[], token: ParsedToken): ParsedToken[] {
  return tokens.filter(({ clauseIndex }) => clauseIndex === token.clauseIndex);
}
