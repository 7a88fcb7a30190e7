import {
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  serializeRow,
  type JournalSnapshot,
} from '@/core/transfer/exportFormat';

export const EMPTY_SECTIONS: Omit<JournalSnapshot, 'exportedAt'> = {
  account: [],
  confessions: [],
  reflections: [],
  drafts: [],
  keptSteps: [],
  examinationAnswers: [],
  pastoralVisits: [],
  checkIns: [],
  verseNotes: [],
  planProgress: [],
  posts: [],
  prayerMarks: [],
  postReports: [],
  storedValues: [],
};

export function serializeSnapshot({ exportedAt, ...sections }: JournalSnapshot): string {
  const header = { format: EXPORT_FORMAT_NAME, version: EXPORT_FORMAT_VERSION };
  const exportedSections = Object.entries(sections).map(([name, rows]) => [
    name,
    rows.map((row): unknown => JSON.parse(serializeRow(row))),
  ]);
  return JSON.stringify({
    ...header,
    exportedAt: new Date(exportedAt),
    ...Object.fromEntries(exportedSections),
  });
}
