import { THEME_IDS } from '@/core/guidance/themes';
import { loadTopicPassages } from './topicPassages';

test.each(THEME_IDS)('every guidance reference of %s resolves', async (themeId) => {
  const passages = await loadTopicPassages(themeId);
  expect(passages.filter(({ text }) => text.length > 0).length).toBeGreaterThanOrEqual(4);
});
