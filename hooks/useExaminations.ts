import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import {
  discardProgress,
  finishExamination,
  getAllProgress,
  saveProgress,
} from '@/services/examination/examinationStore';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';

const PROGRESS_KEY = [...queryKeys.examinations, 'progress'];

export function useExaminations() {
  return useQuery({
    queryKey: [...queryKeys.examinations, 'content'],
    queryFn: async () => (await import('@/assets/examinations')).EXAMINATIONS,
  });
}

export function useExaminationProgress() {
  const database = useDatabase();
  return useQuery({ queryKey: PROGRESS_KEY, queryFn: () => getAllProgress(database) });
}

export function useSaveExaminationProgress() {
  return useDatabaseMutation(saveProgress, [PROGRESS_KEY]);
}

export function useDiscardExaminationProgress() {
  return useDatabaseMutation(discardProgress, [PROGRESS_KEY]);
}

export function useFinishExamination() {
  return useDatabaseMutation(finishExamination, [PROGRESS_KEY, queryKeys.journal]);
}
