import type { ReflectionParts } from '@/core/guidance/contract';
import type { EntryDetail } from '@/services/journal/entryStore';

export function ReadAloudButton(_props: { entry: EntryDetail; parts: ReflectionParts }) {
  return null;
}
