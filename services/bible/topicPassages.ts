import { loadPassageText } from '@/assets/bible';
import { loadThemeContent } from '@/assets/guidance';
import type { ThemeId } from '@/core/guidance/themes';

export type TopicPassage = { reference: string; text: string; comment: string };

/** Returns the passages that guidance uses for `themeId`, with their text. */
export async function loadTopicPassages(themeId: ThemeId): Promise<TopicPassage[]> {
  const { passages } = await loadThemeContent(themeId);
  return Promise.all(
    passages.map(async (passage) => ({
      ...passage,
      text: await loadPassageText(passage.reference),
    }))
  );
}
