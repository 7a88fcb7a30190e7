import { asc, eq, max } from 'drizzle-orm';
import { composeDraft } from '@/core/examination/composeDraft';
import {
  EMPTY_ANSWER,
  type AnswersByPageId,
  type Examination,
  type ExaminationProgress,
} from '@/core/examination/examination';
import type { JournalDatabase, Orm } from '../database/journalDatabase';
import { examinationAnswers } from '../database/schema/followThrough';
import { appendToNewDraft } from '../journal/draftStore';

export type ProgressByExaminationId = Record<string, ExaminationProgress>;

/** Returns the progress of every unfinished examination. */
export async function getAllProgress(database: JournalDatabase): Promise<ProgressByExaminationId> {
  const rows = await database.read((orm) =>
    orm.select().from(examinationAnswers).orderBy(asc(examinationAnswers.updatedAt))
  );
  const allProgress: ProgressByExaminationId = {};
  for (const { examinationId, pageId, questionIds, note } of rows) {
    const answers = { ...allProgress[examinationId]?.answers, [pageId]: { questionIds, note } };
    allProgress[examinationId] = { currentPageId: pageId, answers };
  }
  return allProgress;
}

/** Replaces the stored progress as a whole, so one successful write repairs any failed ones. */
export function saveProgress(
  database: JournalDatabase,
  { examinationId, progress }: { examinationId: string; progress: ExaminationProgress }
): Promise<void> {
  const { currentPageId } = progress;
  const answers = { [currentPageId]: EMPTY_ANSWER, ...progress.answers };
  return database.write(async (orm) => {
    const timestamp = await getNextTimestamp(orm);
    await deleteAnswers(orm, examinationId);
    await orm.insert(examinationAnswers).values(
      Object.entries(answers).map(([pageId, answer]) => ({
        examinationId,
        pageId,
        ...answer,
        // The row with the latest updatedAt identifies the current page.
        updatedAt: pageId === currentPageId ? timestamp + 1 : timestamp,
      }))
    );
  });
}

/** Moves the answers into the new entry's draft, in one transaction. */
export function finishExamination(
  database: JournalDatabase,
  { examination, answers }: { examination: Examination; answers: AnswersByPageId }
): Promise<void> {
  const draftText = composeDraft(examination, answers);
  return database.write(async (orm) => {
    if (draftText !== '') await appendToNewDraft(orm, draftText);
    await deleteAnswers(orm, examination.id);
  });
}

export function discardProgress(database: JournalDatabase, examinationId: string): Promise<void> {
  return database.write((orm) => deleteAnswers(orm, examinationId));
}

async function deleteAnswers(orm: Orm, examinationId: string): Promise<void> {
  await orm.delete(examinationAnswers).where(eq(examinationAnswers.examinationId, examinationId));
}

/** Exceeds every stored updatedAt, even if the clock went back. */
async function getNextTimestamp(orm: Orm): Promise<number> {
  const [row] = await orm
    .select({ latest: max(examinationAnswers.updatedAt) })
    .from(examinationAnswers);
  return Math.max(Date.now(), (row?.latest ?? 0) + 1);
}
