import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import {
  getKeptStep,
  keepStep,
  listVisibleSteps,
  setStepStatus,
  type StepSource,
} from '@/services/followThrough/keptStepStore';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useEntryList } from './useEntries';

const STEPS_KEY = [...queryKeys.journal, 'keptSteps'];

export function useVisibleSteps() {
  const database = useDatabase();
  const entryList = useEntryList('open');
  return useQuery({
    queryKey: [...STEPS_KEY, 'visible'],
    queryFn: () => listVisibleSteps(database),
    // Database tasks run in order, and at launch the entry list must come first.
    enabled: !entryList.isPending,
    // A cached copy could show a step whose entry has since been flagged.
    gcTime: 0,
  });
}

export function useKeptStep(source: StepSource) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...STEPS_KEY, 'source', source],
    queryFn: () => getKeptStep(database, source),
    gcTime: 0,
  });
}

export function useKeepStep() {
  return useDatabaseMutation(keepStep, [queryKeys.journal]);
}

export function useSetStepStatus() {
  return useDatabaseMutation(setStepStatus, [STEPS_KEY]);
}
