import { z } from 'zod/v3';
import {
  checkInDraftSchema,
  EMPTY_CHECK_IN_FORM,
  type CheckInFormValues,
} from '@/core/peace/checkInSchema';
import type { StoredValue } from '../database/storedValues';

/** The unsaved values of the form on the Peace tab. */
export const CHECK_IN_DRAFT: StoredValue<CheckInFormValues> = {
  key: 'checkInDraft',
  schema: checkInDraftSchema,
  defaultValue: EMPTY_CHECK_IN_FORM,
};

export const LOW_MOOD_DISMISSAL_DATE: StoredValue<string | null> = {
  key: 'lowMoodDismissalDate',
  schema: z.string().date().nullable(),
  defaultValue: null,
};
