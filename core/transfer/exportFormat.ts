import { z } from 'zod/v3';
import { THEME_IDS } from '../guidance/themes';
import { entryTextSchema } from '../journal/entrySchema';
import { MAX_CHECK_IN_NOTE_LENGTH, MAX_CHECK_IN_TAGS, MAX_VERSE_NOTE_LENGTH } from '../limits';
import { createTextSchema } from '../text/textSchema';

export const EXPORT_FORMAT_NAME = 'hyssop-export';
export const EXPORT_FORMAT_VERSION = 1;

const id = z.string().min(1);
const timestamp = z
  .string()
  .datetime({ offset: true })
  .transform((text) => Date.parse(text))
  // The pattern accepts any digits as an offset, and Date.parse returns NaN for an impossible one.
  .pipe(z.number());
const localDate = z.string().date();
const source = z.enum(['typed', 'voice']);
const rating = z.number().int().min(1).max(5);
const theme = z.enum(THEME_IDS);

const reflectionParts = z.object({
  opening: z.string(),
  passage: z.string(),
  reference: z.string(),
  comment: z.string(),
  step: z.string(),
  prayer: z.string(),
});

/** For each section that Restore reads, the fields that it reads. It ignores all others. */
export const ROW_SCHEMAS = {
  /** Only identifies whose marks and reports the file holds. */
  account: z.object({ uid: z.string().nullable() }),
  confessions: z.object({
    id,
    createdAt: timestamp,
    updatedAt: timestamp,
    localDate,
    source,
    crisisFlag: z.boolean(),
    text: entryTextSchema,
    laidDownAt: timestamp.nullable(),
    laidDownNote: z.string().nullable(),
  }),
  reflections: z.object({
    id,
    confessionId: id,
    createdAt: timestamp,
    status: z.enum(['pending', 'ready', 'failed', 'crisis_redirect']),
    failure: z.enum(['offline', 'timeout', 'interrupted', 'unavailable']).nullable(),
    isOutdated: z.boolean(),
    theme: theme.nullable(),
    support: z.enum(['abuse', 'crisis']).nullable(),
    text: z.string(),
    parts: reflectionParts.nullable(),
    alternatives: z.array(z.object({ theme, text: z.string(), parts: reflectionParts })).nullable(),
  }),
  drafts: z.object({ id, updatedAt: timestamp, source, text: z.string() }),
  keptSteps: z.object({
    id,
    confessionId: id,
    status: z.enum(['open', 'done', 'dismissed']),
    createdAt: timestamp,
    updatedAt: timestamp,
    text: z.string(),
  }),
  examinationAnswers: z.object({
    examinationId: id,
    pageId: id,
    updatedAt: timestamp,
    questionIds: z.array(id),
    note: z.string(),
  }),
  pastoralVisits: z.object({ id: z.literal(1), visitedAt: timestamp }),
  checkIns: z.object({
    id,
    at: timestamp,
    localDate,
    updatedAt: timestamp,
    mood: rating,
    calm: rating.nullable(),
    tags: z.array(z.string()).max(MAX_CHECK_IN_TAGS),
    note: createTextSchema('A note', MAX_CHECK_IN_NOTE_LENGTH).nullable(),
  }),
  verseNotes: z.object({
    id,
    ref: z.string().regex(/^[1-3A-Z][A-Za-z ]{1,30} \d{1,3}:\d{1,3}$/),
    updatedAt: timestamp,
    text: createTextSchema('A note', MAX_VERSE_NOTE_LENGTH),
  }),
  planProgress: z.object({
    planId: id,
    day: z.number().int().safe().positive(),
    doneAt: timestamp,
    localDate,
  }),
  posts: z.object({
    postId: id,
    confessionId: id.nullable(),
    authorUid: z.string(),
    summary: z.string(),
    status: z.enum(['screening', 'approved', 'held', 'rejected', 'withdrawn', 'hidden']),
    rejectReason: z.string().nullable(),
    prayedCount: z.number().int().safe().nonnegative(),
    createdAt: timestamp,
    expiresAt: timestamp,
  }),
  prayerMarks: z.object({ postId: id, createdAt: timestamp }),
  postReports: z.object({
    postId: id,
    reason: z.enum(['harmful', 'identifying', 'spam', 'other']),
    createdAt: timestamp,
  }),
  storedValues: z.object({ key: id, json: z.string().refine(isValidJson) }),
};

export type SectionName = keyof typeof ROW_SCHEMAS;

export type ExportRow<Name extends SectionName> = z.output<(typeof ROW_SCHEMAS)[Name]>;

/** A validated export, with timestamps in Unix milliseconds. */
export type JournalSnapshot = { exportedAt: number } & { [Name in SectionName]: ExportRow<Name>[] };

// Every version of the format has `format` and `version`.
export const formatMarkerSchema = z
  .object({
    format: z.literal(EXPORT_FORMAT_NAME),
  })
  .passthrough();
export const versionSchema = z.number().int().safe().positive();
export const exportedAtSchema = timestamp;

/** Writes a database row as JSON, with its timestamp columns (`at`, `*At`) in ISO 8601. */
export function serializeRow(row: Record<string, unknown>): string {
  const fields = Object.entries(row).map(([name, value]) => {
    const isTimestamp = typeof value === 'number' && (name === 'at' || name.endsWith('At'));
    return [name, isTimestamp ? new Date(value).toISOString() : value];
  });
  return JSON.stringify(Object.fromEntries(fields));
}

function isValidJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}
