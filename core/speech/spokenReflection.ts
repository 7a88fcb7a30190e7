import type { ReflectionParts } from '../guidance/contract';
import { GUIDANCE_DISCLAIMER } from '../guidance/disclaimer';

const ORDINALS: Record<string, string> = { 1: 'First', 2: 'Second', 3: 'Third' };

/** Spells out a canonical reference, which a voice would otherwise read as a time of day. */
export function toSpokenReference(reference: string): string {
  const [bookAndChapter = '', verses] = reference.split(':');
  const spokenChapter = bookAndChapter.startsWith('Psalm')
    ? bookAndChapter
    : bookAndChapter
        .replace(/^[123]/, (digit) => ORDINALS[digit] ?? digit)
        .replace(/ (\d+)$/, ', chapter $1');
  if (!verses) return spokenChapter;
  const [firstVerse, lastVerse] = verses.split(/[-–]/);
  return `${spokenChapter}, ${lastVerse ? `verses ${firstVerse} to ${lastVerse}` : `verse ${firstVerse}`}`;
}

export function toSpokenReflection(parts: ReflectionParts): string {
  return [
    parts.opening,
    `${toSpokenReference(parts.reference)}.`,
    parts.passage,
    parts.comment,
    `One step. ${parts.step}`,
    parts.prayer,
    GUIDANCE_DISCLAIMER,
  ].join('\n\n');
}
