import type { ConditionalPart, ThemeContent } from '@/core/guidance/themeContent';
import type { Particulars } from '../reading/particulars';

export const PERSON_SLOT = '{person}';

export type SelectedParts = {
  opening: string;
  reference: string;
  comment: string;
  step: string;
  prayer: string;
};

/**
 * Picks one of each part. `variant` is read as a mixed-radix number, so a combination repeats only
 * after all the others. Passage and prayer come first because they do not depend on `particulars`:
 * they alone give at least 12 different reflections in a row, however the entries are worded.
 */
export function selectParts(
  content: ThemeContent,
  particulars: Particulars,
  variant: number
): SelectedParts {
  const { passages, prayers } = content;
  const steps = listApplicableParts(content.steps, particulars);
  const openings = preferSpecificParts(listApplicableParts(content.openings, particulars));
  const stepPeriod = passages.length * prayers.length;
  return {
    ...selectItem(passages, variant, 1),
    prayer: selectItem(prayers, variant, passages.length),
    step: fillPersonSlot(selectItem(steps, variant, stepPeriod), particulars),
    opening: fillPersonSlot(selectItem(openings, variant, stepPeriod * steps.length), particulars),
  };
}

/** `period` is the number of combinations of the parts selected before this one. */
function selectItem<Item>(items: Item[], variant: number, period: number): Item {
  // Adding the remainder makes every part advance with `variant`, not only the first.
  const item = items[(Math.floor(variant / period) + (variant % period)) % items.length];
  if (item === undefined) throw new Error('Theme content has no applicable part');
  return item;
}

function listApplicableParts(parts: ConditionalPart[], { person, circumstances }: Particulars) {
  return parts.filter(
    ({ text, when }) =>
      (when === undefined || circumstances.includes(when)) &&
      (person !== null || !text.includes(PERSON_SLOT))
  );
}

function preferSpecificParts(parts: ConditionalPart[]): ConditionalPart[] {
  const specificParts = parts.filter(isSpecific);
  if (specificParts.length > 1) return specificParts;
  // A single specific part is used two times in three, so that it does not open every reflection.
  return parts
    .filter((part) => !isSpecific(part))
    .flatMap((generalPart) => [...specificParts, ...specificParts, generalPart]);
}

function isSpecific({ text, when }: ConditionalPart): boolean {
  return when !== undefined || text.includes(PERSON_SLOT);
}

function fillPersonSlot({ text }: ConditionalPart, { person }: Particulars): string {
  return person === null ? text : text.replaceAll(PERSON_SLOT, person);
}
