import { THEMES } from '@/core/guidance/themes';
import { createGuidance } from './createGuidance';

// No entry stays between the classifier's two thresholds from one training run to the next.
jest.mock('../safety/assessAbuse', () => ({ assessAbuse: async () => 'possible' }));

const text = 'I lied to my husband about where I had been.';

test('offers the abuse line', async () => {
  expect((await createGuidance({ text })).support).toBe('abuse');
});

test('accuses in none of the three reflections', async () => {
  const { reflection, alternatives } = await createGuidance({ text });
  const groups = [reflection, ...alternatives].map(({ theme }) => THEMES[theme].group);
  expect(groups).toHaveLength(3);
  expect(groups).not.toContain('wrong');
});

test('names nobody in a theme that the writer chose', async () => {
  const { reflection } = await createGuidance({ text, theme: 'lying' });
  expect(reflection.text).not.toContain('your husband');
});
