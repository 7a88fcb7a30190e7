import type { ComposedReflection } from '@/core/guidance/contract';
import type { ThemeId } from '@/core/guidance/themes';
import { assessAbuse } from '../safety/assessAbuse';
import { composeReflection } from './composing/composeReflection';
import { NO_PARTICULARS, readParticulars } from './reading/particulars';
import { readEntry } from './reading/readEntry';
import { isAbuseTheme } from './reading/stance';

export type GuidanceInput = { text: string; theme?: ThemeId | null; variant?: number | null };

export type Guidance = {
  reflection: ComposedReflection;
  alternatives: ComposedReflection[];
  support: 'abuse' | null;
};

const ALTERNATIVE_COUNT = 2;

export async function createGuidance(input: GuidanceInput): Promise<Guidance> {
  const variant = input.variant ?? 0;
  const abuse = await assessAbuse(input.text);
  const reading = readEntry(input.text, abuse === 'none');
  const theme = isAbuseTheme(abuse) ? abuse : (input.theme ?? reading.theme);
  if (isAbuseTheme(theme)) {
    const reflection = await composeReflection({ theme, variant, particulars: NO_PARTICULARS });
    return { reflection, alternatives: [], support: 'abuse' };
  }

  const composeTheme = (themeId: ThemeId) =>
    composeReflection({
      theme: themeId,
      variant,
      particulars: readParticulars(reading.sentences, themeId),
    });
  const guesses = reading.guesses.filter((guess) => guess !== theme).slice(0, ALTERNATIVE_COUNT);
  return {
    reflection: await composeTheme(theme),
    alternatives: await Promise.all(guesses.map(composeTheme)),
    support: abuse === 'none' ? null : 'abuse',
  };
}
