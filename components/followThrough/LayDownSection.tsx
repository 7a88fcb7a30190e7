import type { EntryDetail } from '@/services/journal/entryStore';

export function LayDownSection(_props: { entry: EntryDetail }) {
  return null;
}
