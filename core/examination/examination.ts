import { isNotBlank } from '../text/textSchema';

// Journals store examination, page and question ids, so an id must never change.

export type ExaminationQuestion = {
  id: string;
  text: string;
  /** The first-person statement that the draft receives when the question is checked. */
  sentence: string;
};

export type ExaminationPage = {
  id: string;
  title: string;
  /** A canonical Bible reference, such as "Matthew 5:3". */
  ref: string;
  introduction: string;
  /** States what the topic does not ask of a scrupulous or abused reader. */
  reassurance?: { text: string; offersAbuseHelp: boolean };
  questions: ExaminationQuestion[];
  notePrompt: string;
};

export type Examination = {
  id: string;
  title: string;
  description: string;
  pages: ExaminationPage[];
};

export type PageAnswer = { questionIds: string[]; note: string };

export type AnswersByPageId = Record<string, PageAnswer>;

export type ExaminationProgress = { currentPageId: string; answers: AnswersByPageId };

export const EMPTY_ANSWER: PageAnswer = { questionIds: [], note: '' };

/** Returns 0 without `progress`, or if its page id is unknown. */
export function getCurrentPageIndex(
  examination: Examination,
  progress: ExaminationProgress | undefined
): number {
  const pageIndex = examination.pages.findIndex((page) => page.id === progress?.currentPageId);
  return Math.max(pageIndex, 0);
}

export function getPage(examination: Examination, pageIndex: number): ExaminationPage {
  const page = examination.pages[pageIndex];
  if (!page) throw new RangeError(`pageIndex ${pageIndex} is out of range for "${examination.id}"`);
  return page;
}

export function isAnswered({ questionIds, note }: PageAnswer = EMPTY_ANSWER): boolean {
  return questionIds.length > 0 || isNotBlank(note);
}
