import { loadPassageText } from '@/assets/bible';
import { parseCanonicalReference } from '@/core/bible/reference';

import { PLANS } from '.';

const allDays = PLANS.flatMap((plan) => plan.days);
const allPrompts = allDays.map((day) => day.prompt);

describe('PLANS', () => {
  it('keeps the ids and day counts that journals store', () => {
    expect(PLANS.map(({ id, days }) => [id, days.length]).sort()).toEqual([
      ['anger', 6],
      ['anxiety', 7],
      ['forgiving-someone', 8],
      ['gratitude', 5],
      ['grief', 10],
      ['honesty', 6],
      ['meeting-jesus', 21],
      ['penitential-psalms', 7],
      ['rest', 7],
      ['starting-again', 9],
    ]);
  });

  it.each(PLANS)('numbers the days of $id consecutively from 1', ({ days }) => {
    expect(days.map(({ day }) => day)).toEqual(days.map((_, index) => index + 1));
  });

  it.each(PLANS)('resolves every reference of $id', async ({ days }) => {
    for (const { ref } of days) expect(await loadPassageText(ref)).not.toBe('');
  });

  it('keeps each reading within one chapter', () => {
    expect(allDays.filter(({ ref }) => parseCanonicalReference(ref).endChapter)).toEqual([]);
  });

  it('gives each day a title of 2 to 5 words', () => {
    expect(allDays.filter(({ title }) => !/^\S+( \S+){1,4}$/.test(title))).toEqual([]);
  });

  it('ends each prompt with a question', () => {
    expect(allPrompts.filter((prompt) => !prompt.endsWith('?'))).toEqual([]);
  });

  it('has no straight quote, exclamation mark or em dash in a prompt', () => {
    expect(allPrompts.filter((prompt) => /['"!—]/.test(prompt))).toEqual([]);
  });
});
