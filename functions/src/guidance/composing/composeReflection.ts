import { loadPassageText } from '@/assets/bible';
import { loadThemeContent } from '@/assets/guidance';
import type { ComposedReflection, ReflectionParts } from '@/core/guidance/contract';
import { GUIDANCE_DISCLAIMER } from '@/core/guidance/disclaimer';
import type { ThemeId } from '@/core/guidance/themes';
import { MAX_REFLECTION_LENGTH, MAX_REFLECTION_WORDS } from '@/core/limits';
import { countCharacters, countWords } from '@/core/text/count';
import type { Particulars } from '../reading/particulars';
import { balanceQuotes } from './balanceQuotes';
import { selectParts } from './selectParts';

type ReflectionPlan = {
  theme: ThemeId;
  particulars: Particulars;
  variant: number;
  secondTheme?: ThemeId | null;
};

/** The line for `secondTheme` is left out if the reflection would exceed a limit with it. */
export async function composeReflection({
  theme,
  particulars,
  variant,
  secondTheme,
}: ReflectionPlan): Promise<ComposedReflection> {
  const selectedParts = selectParts(await loadThemeContent(theme), particulars, variant);
  const passage = balanceQuotes(await loadPassageText(selectedParts.reference));
  const baseParts = { ...selectedParts, passage };
  const parts = secondTheme ? await addSecondTheme(baseParts, secondTheme) : baseParts;
  return { theme, parts, text: formatReflection(parts) };
}

export function formatReflection(parts: ReflectionParts): string {
  const quotation = parts.passage.includes('“') ? parts.passage : `“${parts.passage}”`;
  return [
    parts.opening,
    `${quotation} (${parts.reference}) ${parts.comment}`,
    `One step. ${parts.step}`,
    parts.prayer,
    GUIDANCE_DISCLAIMER,
  ].join('\n\n');
}

async function addSecondTheme(parts: ReflectionParts, theme: ThemeId): Promise<ReflectionParts> {
  const { secondThemeLine } = await loadThemeContent(theme);
  if (!secondThemeLine) return parts;
  const extendedParts = { ...parts, opening: `${parts.opening} ${secondThemeLine}` };
  return isWithinLimits(formatReflection(extendedParts)) ? extendedParts : parts;
}

function isWithinLimits(text: string): boolean {
  return countWords(text) <= MAX_REFLECTION_WORDS && countCharacters(text) <= MAX_REFLECTION_LENGTH;
}
