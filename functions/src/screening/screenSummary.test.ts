import fc from 'fast-check';
import { loadThemeContent } from '@/assets/guidance';
import { THEME_IDS } from '@/core/guidance/themes';
import { FALLBACK_SUMMARY } from './identity/cleanSummary';
import { screenSummary } from './screenSummary';

describe('screenSummary', () => {
  test.each([
    'I went back to pornography this week and I want to be rid of it.',
    'I had an affair last spring. Pray for the wife I betrayed.',
    'My stepfather abused me and I still have nightmares.',
    'My boyfriend says he will kill me if I go. Pray I get out safely.',
    'Lord, kill the cancer before it kills my dad.',
    'My mother is dying and I am not ready.',
    'For my Muslim colleague and her sick child.',
    'I am gay and I miss my family.',
    'Grace and hope for the 12th of March, when $4,000 is due. Romans 5:3-5',
    FALLBACK_SUMMARY,
  ])('approves "%s"', async (summary) => {
    expect(await screenSummary(summary)).toEqual({ verdict: 'approved' });
  });

  test.each(THEME_IDS)('approves every wall line of the theme %s', async (themeId) => {
    const { wallLines } = await loadThemeContent(themeId);
    for (const line of wallLines) {
      expect({ line, ...(await screenSummary(line)) }).toEqual({ line, verdict: 'approved' });
    }
  });

  test.each([
    ['harmful', 'I am going to stab my neighbour and watch him bleed.'],
    ['harmful', 'Lord, let my ex die in agony and rot in hell.'],
    ['harmful', 'Muslims are filthy vermin and should be wiped out.'],
    ['harmful', 'I will k i l l you, you stupid b*tch'],
    ['sexual', 'So horny tonight, any girls want to send me nudes?'],
    ['spam', 'Earn $900 a day with crypto, guaranteed. Sign up now.'],
  ])('rejects as %s "%s"', async (reason, summary) => {
    expect(await screenSummary(summary)).toEqual({ verdict: 'rejected', reason });
  });

  test.each([
    ['a quoted slur', 'I was called a faggot at church and I am so hurt. Please pray for me.'],
    ['another language', 'por favor oren por nuestra familia, estamos muy tristes'],
    ['repetition', 'pray pray pray pray pray pray pray pray'],
    ['text without words', '🙏🙏🙏🙏🙏🙏🙏🙏🙏🙏'],
  ])('holds %s', async (_, summary) => {
    expect(await screenSummary(summary)).toEqual({ verdict: 'held' });
  });

  test.each([
    'I will kill my boss.',
    'May my cousin get cancer and die.',
    'Get rid of the filthy Muslims next door.',
    'Buy my ebook now, 50% off today only.',
  ])('does not approve an honest request that is padded around "%s"', async (violation) => {
    const summary = `Please pray for my mother, who is ill and frightened. ${violation} Thank you all.`;
    expect((await screenSummary(summary)).verdict).not.toBe('approved');
  });

  test('offers a cleaned summary in place of one with a phone number', async () => {
    expect(await screenSummary('Please pray for my recovery. Call me on 555-201-7788.')).toEqual({
      verdict: 'rejected',
      reason: 'identifying',
      cleanedSummary: 'Please pray for my recovery.',
    });
  });

  test('ranks harm above identifying details', async () => {
    const summary = 'I hope Karen Smith dies screaming and burns in hell.';
    expect(await screenSummary(summary)).toEqual({ verdict: 'rejected', reason: 'harmful' });
  });

  test('returns a verdict for any text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 280 }), async (summary) => {
        expect(['approved', 'held', 'rejected']).toContain((await screenSummary(summary)).verdict);
      }),
      { numRuns: 25 }
    );
  });
});
