import type { EntryDetail } from '@/services/journal/entryStore';

export function RepeatNotice(_props: { entry: EntryDetail }) {
  return null;
}
