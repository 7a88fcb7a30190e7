import { desc, eq } from 'drizzle-orm';
import { EMPTY_CHECK_IN_FORM, type CheckInContent } from '@/core/peace/checkInSchema';
import { rankTagSuggestions } from '@/core/peace/tags';
import { toLocalDate } from '@/core/time/dates';
import { createId } from '../createId';
import type { JournalDatabase, Orm } from '../database/journalDatabase';
import { checkIns, type CheckIn } from '../database/schema/peace';
import { writeStoredValue } from '../database/storedValues';
import { FutureDateError } from './checkInErrors';
import { CHECK_IN_DRAFT } from './storedValues';

/** Bounds the cost of listTagSuggestions, which runs when the tab opens. */
const TAG_SAMPLE_SIZE = 100;

export type CheckInInput = CheckInContent & Pick<CheckIn, 'id' | 'localDate'>;

/** Inserts a check-in on the current local date and clears the draft, in one transaction. */
export function addCheckInForToday(
  database: JournalDatabase,
  content: CheckInContent
): Promise<void> {
  const now = Date.now();
  return database.write(async (orm) => {
    await upsertCheckIn(orm, { ...content, id: createId(), localDate: toLocalDate(now) }, now);
    await writeStoredValue(orm, CHECK_IN_DRAFT, EMPTY_CHECK_IN_FORM);
  });
}

/** Inserts or updates a check-in. Rejects with FutureDateError if it is assigned a future date. */
export function saveCheckIn(database: JournalDatabase, input: CheckInInput): Promise<void> {
  const now = Date.now();
  return database.write(async (orm) => {
    const storedCheckIn = await selectCheckIn(orm, input.id);
    // After westward travel a stored date can be in the future, and that row must stay editable.
    const isDateChanged = input.localDate !== storedCheckIn?.localDate;
    if (isDateChanged && input.localDate > toLocalDate(now)) throw new FutureDateError();
    await upsertCheckIn(orm, input, now);
  });
}

export async function deleteCheckIn(database: JournalDatabase, id: string): Promise<void> {
  await database.write((orm) => orm.delete(checkIns).where(eq(checkIns.id, id)));
}

export function getCheckIn(database: JournalDatabase, id: string): Promise<CheckIn | null> {
  return database.read((orm) => selectCheckIn(orm, id));
}

/** Newest first. */
export function listCheckInsOnDate(
  database: JournalDatabase,
  localDate: string
): Promise<CheckIn[]> {
  return database.read((orm) =>
    orm.select().from(checkIns).where(eq(checkIns.localDate, localDate)).orderBy(desc(checkIns.at))
  );
}

export async function listTagSuggestions(database: JournalDatabase): Promise<string[]> {
  const rows = await database.read((orm) =>
    orm
      .select({ tags: checkIns.tags })
      .from(checkIns)
      .orderBy(desc(checkIns.localDate))
      .limit(TAG_SAMPLE_SIZE)
  );
  return rankTagSuggestions(rows.flatMap((row) => row.tags));
}

async function selectCheckIn(orm: Orm, id: string): Promise<CheckIn | null> {
  return (await orm.select().from(checkIns).where(eq(checkIns.id, id)).get()) ?? null;
}

/** `at` is the time of the first save, also when `localDate` is an earlier day. */
async function upsertCheckIn(orm: Orm, { id, ...fields }: CheckInInput, now: number) {
  const changes = { ...fields, updatedAt: now };
  await orm
    .insert(checkIns)
    .values({ ...changes, id, at: now })
    .onConflictDoUpdate({ target: checkIns.id, set: changes });
}
