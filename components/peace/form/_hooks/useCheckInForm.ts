import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { showToast } from '@/components/_common/toast';
import {
  checkInFormSchema,
  type CheckInContent,
  type CheckInFormValues,
} from '@/core/peace/checkInSchema';
import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';
import { isNotBlank } from '@/core/text/textSchema';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';
import { describeSaveError } from '@/services/peace/checkInErrors';

export type CheckInForm = UseFormReturn<CheckInFormValues, unknown, CheckInContent>;

export function useCheckInForm(defaultValues: CheckInFormValues) {
  const form: CheckInForm = useForm({
    resolver: standardSchemaResolver(checkInFormSchema),
    defaultValues,
  });
  const openSupportSheet = useOpenSupportSheet();

  /** Calls `saveContent` if the values are valid. A rejection becomes the form's root error. */
  function submitForm(saveContent: (content: CheckInContent) => Promise<void>) {
    // Runs first, so that neither a validation error nor a failed write can skip it.
    const isCrisis = containsCrisisText(form.getValues());
    if (isCrisis) openSupportSheet('detected');

    return form.handleSubmit(async (content) => {
      try {
        await saveContent(content);
        // A toast would cover the help lines.
        if (!isCrisis) showToast('Check-in saved');
      } catch (error) {
        form.setError('root', { message: describeSaveError(error) });
      }
    })();
  }

  return { form, submitForm };
}

function containsCrisisText({ note, tags, newTag }: CheckInFormValues): boolean {
  return [note, newTag, ...tags].filter(isNotBlank).some((text) => hasCrisisPhrase(text));
}
