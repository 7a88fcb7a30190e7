import { circumstanceSchema, type Circumstance } from '@/core/guidance/themeContent';
import type { ThemeId } from '@/core/guidance/themes';
import { matchThemeConcepts } from './concepts';
import type { ParsedSentence, ParsedToken } from './grammar/parseEntry';
import { createPatternMatcher, type PatternMatch } from './grammar/patterns';
import { CLAUSE_BREAK, isPastForm, isProgressiveForm } from './grammar/words';
import cues from './lexicons/circumstances.json';
import { parseTerms } from './lexicons/parseTerms';
import { isAccusing, isFactual, isWritersAct } from './stance';

const matchAnywhere = createPatternMatcher(Object.entries(cues.anywhere));
const matchAfterOwnWrong = createPatternMatcher(Object.entries(cues.afterOwnWrong));
const matchInThemeClause = createPatternMatcher(Object.entries(cues.inThemeClause));
const SHORT_SPANS = new Set(parseTerms(cues.shortSpans));
const QUESTION_WORDS = new Set(['why', 'where', 'when', 'whether', 'if', 'how', 'what', 'who']);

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
  const themeTokens = matchThemeConcepts(tokens, theme)
    .map(({ head }) => head)
    .filter((head) => !isAccusing(theme) || isWritersAct(head));
  const matches = [
    ...matchAnywhere(tokens),
    ...(isAccusing(theme) ? matchAfterOwnWrong(tokens) : []),
    ...matchInThemeClause(tokens).filter((match) =>
      themeTokens.some(({ clauseIndex }) => clauseIndex === getModifiedClauseIndex(match))
    ),
  ];
  const labels = matches.filter(isAsserted).map(({ label }) => label);
  return themeTokens.some((token) => isHabitual(token, tokens)) ? [...labels, 'again'] : labels;
}

/** A fronted phrase ("Years ago, I lied") modifies the clause that follows it. */
function getModifiedClauseIndex({ head, after }: PatternMatch<string>): number {
  const isFronted = head.actor === 'unstated' && after[0]?.word === CLAUSE_BREAK;
  return isFronted && after[1]?.word === 'i' ? head.clauseIndex + 1 : head.clauseIndex;
}

/** Rejects "never see her again", "do I apologise", "two years ago" and "nobody knows why". */
function isAsserted({ label, head, tokens, before, after }: PatternMatch<string>): boolean {
  if (!isFactual(head)) return false;
  switch (label) {
    case 'admitted':
      return tokens.some(({ word }) => isPastForm(word));
    case 'long_ago':
      return !before.some(({ word }) => SHORT_SPANS.has(word));
    case 'hidden':
      return !QUESTION_WORDS.has(after[0]?.word ?? '') || after[1]?.word === 'i';
    default:
      return true;
  }
}

/** True for the verb in "I keep lying". */
function isHabitual(token: ParsedToken, tokens: ParsedToken[]): boolean {
  return tokens[tokens.indexOf(token) - 1]?.word === 'keep' && isProgressiveForm(token.word);
}
