import type { EntryDetail } from '@/services/journal/entryStore';

export function KeepStepButton(_props: { entry: EntryDetail; step: string }) {
  return null;
}
