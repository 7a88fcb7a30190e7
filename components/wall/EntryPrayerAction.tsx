import type { EntryDetail } from '@/services/journal/entryStore';

export function EntryPrayerAction(_props: { entry: EntryDetail }) {
  return null;
}
