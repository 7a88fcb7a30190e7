import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { navigationRef } from '@/app/navigation/navigationRef';
import { showErrorToast, showToast } from '@/components/_common/toast';
import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import type { FlagReason, SupportKind } from '@/core/guidance/contract';
import { formatUpcomingTime } from '@/core/time/dates';
import { createId } from '@/services/createId';
import { selectAlternative } from '@/services/guidance/reflectionStore';
import {
  flagReflection,
  requestReflection,
  type ReflectionOutcome,
  type ReflectionRequest,
} from '@/services/guidance/requestReflection';
import { queryKeys } from './queryKeys';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useOpenSupportSheet } from './useSupportSheet';

const getRequestKey = (entryId: string) => ['requestReflection', entryId];

export function useRequestReflection(entryId: string) {
  const database = useDatabase();
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const openSupportSheet = useOpenSupportSheet();

  const offerSupport = (support: SupportKind) =>
    openSupportSheet(support === 'abuse' ? 'abuse' : 'detected');

  function handleOutcome(outcome: ReflectionOutcome) {
    if (outcome.result === 'crisis') openSupportSheet('detected');
    if (outcome.result === 'unsaved') offerSupport(outcome.support);
    if (outcome.result !== 'over_quota') return;

    // Someone who may be in danger is offered help, never the Paywall.
    if (outcome.support) {
      offerSupport(outcome.support);
      showToast(`Saved. Reflections return ${formatUpcomingTime(Date.parse(outcome.resetsAt))}.`);
    } else {
      navigationRef.navigate('Paywall', {
        quota: { limit: outcome.limit, resetsAt: outcome.resetsAt },
      });
    }
  }

  // These callbacks belong to the mutation, so they run even after the calling screen has closed.
  return useMutation({
    mutationKey: getRequestKey(entryId),
    mutationFn: (request: ReflectionRequest) => requestReflection(database, backend, request),
    onSuccess: handleOutcome,
    onError: (error) => showErrorToast(error),
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.storedValues }),
        queryClient.invalidateQueries({ queryKey: queryKeys.journal }),
      ]),
  });
}

export function useIsRequestingReflection(entryId: string): boolean {
  return useIsMutating({ mutationKey: getRequestKey(entryId) }) > 0;
}

export function useSelectAlternative() {
  return useDatabaseMutation(selectAlternative, [queryKeys.journal]);
}

export function useFlagReflection() {
  const { backend } = useServices();
  const [flagId] = useState(createId);
  return useMutation({
    mutationFn: (reason: FlagReason) => flagReflection(backend, reason, flagId),
  });
}
