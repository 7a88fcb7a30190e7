import { useState } from 'react';
import { composeDraft, describeDraftOverflow } from '@/core/examination/composeDraft';
import {
  getCurrentPageIndex,
  getPage,
  type AnswersByPageId,
  type Examination,
  type ExaminationProgress,
  type PageAnswer,
} from '@/core/examination/examination';
import { useAutosave } from '@/hooks/useAutosave';
import { useDraft } from '@/hooks/useDrafts';
import {
  useDiscardExaminationProgress,
  useFinishExamination,
  useSaveExaminationProgress,
} from '@/hooks/useExaminations';
import { NEW_DRAFT_ID } from '@/services/journal/draftStore';

/** The current page and the answers of one examination, autosaved on every change. */
export function useExaminationForm(
  examination: Examination,
  savedProgress: ExaminationProgress | undefined
) {
  const [pageIndex, setPageIndex] = useState(getCurrentPageIndex(examination, savedProgress));
  const [answers, setAnswers] = useState(savedProgress?.answers ?? {});
  const { data: existingDraft } = useDraft(NEW_DRAFT_ID);
  const saveProgress = useSaveExaminationProgress();
  const discardProgress = useDiscardExaminationProgress();
  const finishExamination = useFinishExamination();
  const autosave = useAutosave(saveProgress.mutate);
  const page = getPage(examination, pageIndex);
  const draftText = composeDraft(examination, answers);

  function scheduleSave(currentPageId: string, nextAnswers: AnswersByPageId) {
    const progress = { currentPageId, answers: nextAnswers };
    autosave.schedule({ examinationId: examination.id, progress });
  }

  function changeAnswer(answer: PageAnswer) {
    const nextAnswers = { ...answers, [page.id]: answer };
    setAnswers(nextAnswers);
    scheduleSave(page.id, nextAnswers);
  }

  function goToPage(nextPageIndex: number) {
    setPageIndex(nextPageIndex);
    scheduleSave(getPage(examination, nextPageIndex).id, answers);
    autosave.flush();
  }

  async function moveAnswersToDraft() {
    // Queued before the move, which deletes the progress. If the move fails, the progress remains.
    autosave.flush();
    await finishExamination.mutateAsync({ examination, answers });
  }

  async function discardAnswers() {
    autosave.flush();
    await discardProgress.mutateAsync(examination.id);
    saveProgress.reset();
    setAnswers({});
    setPageIndex(0);
  }

  const hasAnswers = draftText !== '';
  const isFinishing = finishExamination.isPending || finishExamination.isSuccess;

  return {
    page,
    pageIndex,
    answers,
    hasAnswers,
    // While finishing, `existingDraft` already includes `draftText`.
    overflowMessage: isFinishing
      ? null
      : describeDraftOverflow(existingDraft?.text ?? '', draftText),
    saveError: saveProgress.error,
    /** True if leaving now would lose answers. */
    isAtRisk: hasAnswers && saveProgress.isError && !isFinishing,
    changeAnswer,
    goToPage,
    moveAnswersToDraft,
    discardAnswers,
  };
}
