import { createPhraseMatcher } from '@/core/safety/phrases/phraseMatcher';
import { WordIndex } from '@/core/safety/phrases/WordIndex';
import { ACT_SIGNALS } from './actSignals';
import { EXPERIENCE_SIGNALS } from './experienceSignals';
import { getActorGroup, type ActorSpan } from './roles';
import { SIGNAL_TERMS, type SignalTable } from './signalTerms';

/** A kind of evidence found by phrase. It decides nothing alone: the classifier weighs it. */
export type Signal = { name: string; strength: string };

function createSignalFinder(table: SignalTable): (normalizedText: string) => Signal[] {
  const matchers = Object.entries(table).flatMap(([strength, phrasesByName]) =>
    Object.entries(phrasesByName).map(([name, phrases]) => ({
      signal: { name, strength },
      matches: createPhraseMatcher(phrases, SIGNAL_TERMS),
    }))
  );
  return (normalizedText) => {
    const wordIndex = new WordIndex(normalizedText);
    return matchers.filter(({ matches }) => matches(wordIndex)).map(({ signal }) => signal);
  };
}

const findActSignals = createSignalFinder(ACT_SIGNALS);
const findExperienceSignals = createSignalFinder(EXPERIENCE_SIGNALS);

/** If the actor cannot be an abuser, its group prefixes name and strength: "writer strong". */
function findSpanSignals({ actor, normalizedText }: ActorSpan): Signal[] {
  const actorGroup = getActorGroup(actor);
  const prefix = actorGroup === 'other' ? '' : `${actorGroup} `;
  return findActSignals(normalizedText).map(({ name, strength }) => ({
    name: `${prefix}${name}`,
    strength: `${prefix}${strength}`,
  }));
}

export function findSignals(normalizedSentence: string, spans: ActorSpan[]): Signal[] {
  return [...findExperienceSignals(normalizedSentence), ...spans.flatMap(findSpanSignals)];
}
