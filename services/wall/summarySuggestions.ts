import { loadThemeContent } from '@/assets/guidance';
import type { ThemeId } from '@/core/guidance/themes';

export type SummarySuggestions = { theme: ThemeId; lines: string[]; index: number };

/** Starts at a random line, so that posts on one theme do not all read alike. */
export async function loadSummarySuggestions(theme: ThemeId): Promise<SummarySuggestions> {
  const { wallLines } = await loadThemeContent(theme);
  return { theme, lines: wallLines, index: Math.floor(Math.random() * wallLines.length) };
}

export function advanceSuggestions(suggestions: SummarySuggestions): SummarySuggestions {
  return { ...suggestions, index: (suggestions.index + 1) % suggestions.lines.length };
}

export function getSuggestedSummary(suggestions: SummarySuggestions | null): string {
  return suggestions?.lines[suggestions.index] ?? '';
}
