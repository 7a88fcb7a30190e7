import type { JournalSnapshot } from '@/core/transfer/exportFormat';
import { NEW_DRAFT_ID } from '../../journal/draftStore';

export type RestorableRows = Omit<JournalSnapshot, 'exportedAt' | 'account'>;

/** Drops what belongs to an account other than `uid`, or to an entry that the file lacks. */
export function selectRestorableRows(
  { exportedAt: _exportedAt, account, ...rows }: JournalSnapshot,
  uid: string | null
): RestorableRows {
  const entryIds = new Set<string | null>(rows.confessions.map(({ id }) => id));
  const hasEntry = (row: { confessionId: string | null }) => entryIds.has(row.confessionId);
  const isSameAccount = uid !== null && account[0]?.uid === uid;

  return {
    ...rows,
    reflections: rows.reflections.filter(hasEntry),
    drafts: rows.drafts.filter(({ id }) => id === NEW_DRAFT_ID || entryIds.has(id)),
    keptSteps: rows.keptSteps.filter(hasEntry),
    posts: rows.posts
      .filter(({ authorUid }) => authorUid === uid)
      .map((post) => (hasEntry(post) ? post : { ...post, confessionId: null })),
    prayerMarks: isSameAccount ? rows.prayerMarks : [],
    postReports: isSameAccount ? rows.postReports : [],
  };
}
