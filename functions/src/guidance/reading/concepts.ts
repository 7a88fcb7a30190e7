import type { ThemeId } from '@/core/guidance/themes';
import type { ParsedToken } from './grammar/parseEntry';
import { createPatternMatcher } from './grammar/patterns';
import otherConcepts from './lexicons/otherConcepts.json';
import sufferingConcepts from './lexicons/sufferingConcepts.json';
import wrongConcepts from './lexicons/wrongConcepts.json';
import wrongedConcepts from './lexicons/wrongedConcepts.json';

/** Comma-separated patterns by topic and concept name. A topic is a theme id or "general". */
export const CONCEPT_PATTERNS: Record<string, Record<string, string>> = {
  ...wrongConcepts,
  ...sufferingConcepts,
  ...wrongedConcepts,
  ...otherConcepts,
};

export const matchConcepts = createPatternMatcher(
  Object.entries(CONCEPT_PATTERNS).flatMap(([topic, concepts]) =>
    Object.entries(concepts).map(([name, patterns]) => [{ topic, name }, patterns] as const)
  )
);

export function matchThemeConcepts(tokens: ParsedToken[], theme: ThemeId) {
  return matchConcepts(tokens).filter(({ label }) => label.topic === theme);
}
