import { MAX_ENTRY_LENGTH } from '../limits';
import { countCharacters, formatCount } from '../text/count';
import { isNotBlank } from '../text/textSchema';
import {
  EMPTY_ANSWER,
  type AnswersByPageId,
  type Examination,
  type ExaminationPage,
  type PageAnswer,
} from './examination';

/** Returns one paragraph for each answered page, or '' if none is answered. Never truncates. */
export function composeDraft(examination: Examination, answers: AnswersByPageId): string {
  return joinParagraphs(
    examination.pages.map((page) => composeParagraph(page, answers[page.id] ?? EMPTY_ANSWER))
  );
}

/** Returns the message for the user if appending `addedText` exceeds MAX_ENTRY_LENGTH. */
export function describeDraftOverflow(existingDraft: string, addedText: string): string | null {
  const characterCount = countCharacters(joinParagraphs([existingDraft.trimEnd(), addedText]));
  if (addedText === '' || characterCount <= MAX_ENTRY_LENGTH) return null;
  const subject = isNotBlank(existingDraft) ? 'With the draft you had already begun, this' : 'This';
  return `${subject} comes to ${formatCount(characterCount)} characters, and an entry can hold ${formatCount(MAX_ENTRY_LENGTH)}. Nothing has been cut. You can shorten it here or in the editor.`;
}

function composeParagraph(page: ExaminationPage, { questionIds, note }: PageAnswer): string {
  const sentences = page.questions
    .filter((question) => questionIds.includes(question.id))
    .map((question) => question.sentence);
  return [sentences.join(' '), note.trim()].filter(isNotBlank).join('\n');
}

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter(isNotBlank).join('\n\n');
}
