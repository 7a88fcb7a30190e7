import type { ComposedReflection, GuidanceRequest } from '@/core/guidance/contract';
import type { ThemeId } from '@/core/guidance/themes';
import { createRequestEncoder } from '../language/requestEncoder';
import { composeReflection } from './composing/composeReflection';
import { readParticulars } from './reading/particulars';
import { readEntry, type Reading } from './reading/readEntry';
import { isAbuseTheme } from './reading/stance';

export type GuidanceInput = Pick<GuidanceRequest, 'text' | 'theme' | 'variant'>;

export type Guidance = {
  reflection: ComposedReflection;
  /** Empty on the abuse path, and otherwise the two next-best reflections. */
  alternatives: ComposedReflection[];
  support: 'abuse' | null;
};

const ALTERNATIVE_COUNT = 2;

/** `input.theme` is the writer's own choice. It overrides the reading, except on the abuse path. */
export async function createGuidance(
  input: GuidanceInput,
  encodeText = createRequestEncoder()
): Promise<Guidance> {
  const reading = await readEntry(input.text, encodeText);
  const variant = input.variant ?? 0;
  const theme = isAbuseTheme(reading.abuse) ? reading.abuse : (input.theme ?? reading.theme);
  const reflection = await composeForTheme(theme, reading, variant);
  if (isAbuseTheme(theme)) return { reflection, alternatives: [], support: 'abuse' };

  const alternatives = await Promise.all(
    reading.candidates
      .filter((candidate) => candidate !== theme)
      .slice(0, ALTERNATIVE_COUNT)
      .map((candidate) => composeForTheme(candidate, reading, variant))
  );
  return { reflection, alternatives, support: reading.abuse === 'possible' ? 'abuse' : null };
}

function composeForTheme(theme: ThemeId, reading: Reading, variant: number) {
  const { person, circumstances } = readParticulars(reading.sentences, theme);
  return composeReflection({
    theme,
    variant,
    // A step that names somebody could send the writer towards a possible abuser.
    particulars: { person: reading.abuse === 'none' ? person : null, circumstances },
    secondTheme: theme === reading.theme ? reading.secondTheme : null,
  });
}
