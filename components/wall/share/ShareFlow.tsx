import { LeaveGuard } from '@/components/_common/LeaveGuard';
import type { Entry } from '@/services/database/schema/journal';
import { getSuggestedSummary, type SummarySuggestions } from '@/services/wall/summarySuggestions';
import { useShareForm } from './_hooks/useShareForm';
import { useSuggestionPicker } from './_hooks/useSuggestionPicker';
import { ShareForm } from './ShareForm';
import { AcceptedResult, CrisisResult, RejectedResult } from './ShareResults';

type ShareFlowProps = { entry: Entry; initialSuggestions: SummarySuggestions | null };

/** Holds the form's state across the result screens, so that a rejection loses no text. */
export function ShareFlow({ entry, initialSuggestions }: ShareFlowProps) {
  const form = useShareForm(entry, getSuggestedSummary(initialSuggestions));
  const picker = useSuggestionPicker(form, initialSuggestions);
  const { response } = form;

  function editSummary(summary: string) {
    form.changeSummary(summary);
    form.clearResult();
  }

  function renderStep() {
    if (form.isCrisis) return <CrisisResult onEdit={() => editSummary(form.summary)} />;
    if (!response) return <ShareForm form={form} picker={picker} />;
    if (response.status !== 'rejected') return <AcceptedResult response={response} />;
    return (
      <RejectedResult
        response={response}
        onUseCleaned={() => editSummary(response.summary)}
        onEdit={() => editSummary(form.summary)}
      />
    );
  }

  const isStored = response !== undefined && response.status !== 'rejected';
  return (
    <>
      {renderStep()}
      <LeaveGuard hasUnsavedText={picker.isEdited && !isStored} />
    </>
  );
}
