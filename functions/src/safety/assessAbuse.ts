import { findAbusePhraseKind, type AbuseKind } from '@/core/safety/abusePhrases';

/** "possible" is the weaker signal: an ordinary reflection is given, with the abuse line beside it. */
export type AbuseAssessment = AbuseKind | 'possible' | 'none';

export async function assessAbuse(text: string): Promise<AbuseAssessment> {
  return findAbusePhraseKind(text) ?? 'none';
}
