import { getNoteSupport } from '@/core/followThrough/noteSupport';
import { getEntrySupport } from '../guidance/entrySupport';
import type { EntryDetail } from '../journal/entryStore';

/** True if the entry's text, reflection or lay-down note shows a sign of crisis or abuse. */
export function isSensitiveEntry(entry: EntryDetail): boolean {
  const theme = entry.reflection?.theme;
  return (
    theme === 'abuse' ||
    theme === 'assault' ||
    getEntrySupport(entry) !== null ||
    getNoteSupport(entry.laidDownNote ?? '') !== null
  );
}
