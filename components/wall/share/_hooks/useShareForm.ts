import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';
import { createShareFormSchema } from '@/core/wall/shareForm';
import { useSharePrayer } from '@/hooks/useOwnPosts';
import { useSetStoredValue, useStoredValue } from '@/hooks/useStoredValue';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';
import type { Entry } from '@/services/database/schema/journal';
import { describeError } from '@/services/describeError';
import { HAS_ACCEPTED_WALL_RULES } from '@/services/wall/sharePrayer';

/** The summary and its approval, with their validation and submission. */
export function useShareForm(entry: Entry, initialSummary: string) {
  const { clearErrors, control, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(createShareFormSchema(entry.text)),
    defaultValues: { summary: initialSummary, approved: false },
  });
  const summary = useController({ control, name: 'summary' });
  const approval = useController({ control, name: 'approved' });
  const { data: hasAcceptedRules } = useStoredValue(HAS_ACCEPTED_WALL_RULES);
  const setHasAcceptedRules = useSetStoredValue(HAS_ACCEPTED_WALL_RULES);
  const sharePrayer = useSharePrayer(entry.id);
  const openSupportSheet = useOpenSupportSheet();
  const [isAwaitingRules, setIsAwaitingRules] = useState(false);
  const [hasLocalCrisis, setHasLocalCrisis] = useState(false);

  function changeSummary(text: string) {
    summary.field.onChange(text);
    // Approval applies to the exact words.
    setValue('approved', false);
    clearErrors('approved');
  }

  function clearResult() {
    sharePrayer.reset();
    setHasLocalCrisis(false);
  }

  const sendSummary = handleSubmit((values) => sharePrayer.mutate(values.summary));
  const requestRuleAcceptance = handleSubmit(() => setIsAwaitingRules(true));

  async function submitForm() {
    clearResult();
    // Before validation and before any request, so that no other message can take its place.
    if (hasCrisisPhrase(summary.field.value)) {
      setHasLocalCrisis(true);
      openSupportSheet('detected');
      return;
    }
    await (hasAcceptedRules ? sendSummary() : requestRuleAcceptance());
  }

  async function acceptRules() {
    await setHasAcceptedRules.mutateAsync(true);
    await sendSummary();
  }

  return {
    summary: summary.field.value,
    summaryError: summary.fieldState.error?.message,
    isApproved: approval.field.value === true,
    approvalError: approval.fieldState.error?.message,
    submitError:
      sharePrayer.error && `${describeError(sharePrayer.error)} Your words are still here.`,
    isSubmitting: sharePrayer.isPending,
    isAwaitingRules,
    isCrisis: hasLocalCrisis || sharePrayer.data?.crisis === true,
    response: sharePrayer.data,
    changeSummary,
    toggleApproval: () => approval.field.onChange(!approval.field.value),
    submitForm,
    acceptRules,
    closeRules: () => setIsAwaitingRules(false),
    clearResult,
  };
}

export type ShareFormState = ReturnType<typeof useShareForm>;
