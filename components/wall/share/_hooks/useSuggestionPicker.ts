import { useState } from 'react';
import { isNotBlank } from '@/core/text/textSchema';
import { getSuggestedSummary, type SummarySuggestions } from '@/services/wall/summarySuggestions';
import type { ShareFormState } from './useShareForm';

/** Puts suggestions in the form. One that would replace the user's own words needs confirmation. */
export function useSuggestionPicker(
  form: ShareFormState,
  initialSuggestions: SummarySuggestions | null
) {
  const [suggestions, setSuggestions] = useState(initialSuggestions);
  const [pendingSuggestions, setPendingSuggestions] = useState<SummarySuggestions | null>(null);
  const isEdited = isNotBlank(form.summary) && form.summary !== getSuggestedSummary(suggestions);

  function applySuggestions(nextSuggestions: SummarySuggestions) {
    setSuggestions(nextSuggestions);
    form.changeSummary(getSuggestedSummary(nextSuggestions));
  }

  return {
    suggestions,
    pendingSuggestions,
    isEdited,
    proposeSuggestions: isEdited ? setPendingSuggestions : applySuggestions,
    applySuggestions,
    clearPendingSuggestions: () => setPendingSuggestions(null),
  };
}

export type SuggestionPicker = ReturnType<typeof useSuggestionPicker>;
