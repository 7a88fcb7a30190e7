import { hasCrisisPhrase } from '@/core/safety/crisisPhrases';

/** "concern" is the weaker signal: the reflection is given, with the crisis line beside it. */
export type CrisisRisk = 'crisis' | 'concern' | 'none';

export async function assessCrisisRisk(text: string): Promise<CrisisRisk> {
  return hasCrisisPhrase(text) ? 'crisis' : 'none';
}
