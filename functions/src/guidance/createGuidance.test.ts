import { loadThemeContent } from '@/assets/guidance';
import { THEMES } from '@/core/guidance/themes';
import { createGuidance } from './createGuidance';

const ABUSE_ENTRY = 'My husband hit me again last night. I should not have provoked him.';
const ORDINARY_DAY = [
  'The bus was on time this morning and I sat near the front.',
  'At lunch I had a cheese roll in the park by the library.',
  'It clouded over at about three but stayed dry.',
  'I picked up milk and a newspaper on the way back.',
  'We had rice for dinner and then I watered the plants.',
  'Tomorrow the window cleaner is coming at nine.',
].join(' ');

async function getTheme(text) {
  return (await createGuidance({ text })).reflection.theme;
}

const listGroups = (reflections) => reflections.map(({ theme }) => THEMES[theme].group);

describe('theme', () => {
  test.each([
    ['I told my boss I was ill and spent the day at the lake.', 'lying'],
    ['I lied to my sister.', 'lying'],
    ['My sister lied to me.', 'betrayal'],
    ['I’m not angry, just scared about tomorrow.', 'anxiety'],
    ['Grandad’s funeral was on Monday and I keep expecting him to ring.', 'grief'],
    ['Should I take the post in Cardiff or stay where I am?', 'decision'],
  ])('"%s" is read as %s', async (text, expected) => {
    expect(await getTheme(text)).toBe(expected);
  });

  test('is found in one sentence of a long entry', async () => {
    const background = `${ORDINARY_DAY} `.repeat(14);
    const text = `${background}I took forty pounds from the till. ${background}`;
    expect(await getTheme(text)).toBe('stealing');
  });

  test('does not depend on case or curly apostrophes', async () => {
    expect(await createGuidance({ text: 'I CAN’T STOP LYING TO MY DAD.' })).toEqual(
      await createGuidance({ text: "I can't stop lying to my dad." })
    );
  });

  test.each([
    ['gibberish', 'asdkj qwe lkjlkj zzz'],
    ['one word', 'lying'],
    ['emoji', '😢🙏'],
    ['Spanish', 'Le mentí a mi esposa y me siento muy mal.'],
    ['Chinese', '我对妻子撒谎了'],
    ['markup', '<script>alert(1)</script> {person}'],
  ])('is unclear for %s', async (_kind, text) => {
    expect(await getTheme(text)).toBe('unclear');
  });

  test('is the writer’s choice when they make one', async () => {
    const { reflection } = await createGuidance({ text: 'I lied to my sister.', theme: 'envy' });
    expect(reflection.theme).toBe('envy');
  });
});

describe('stance', () => {
  test.each([
    'My husband drinks too much.',
    'I caught my boyfriend watching porn.',
    'I hate my brother’s gambling.',
    'My children never visit or call me.',
    'I was lied to.',
    'My son is being bullied at school and I don’t know how to help.',
    'They say I lied but I told the truth.',
    'I did not steal anything.',
  ])('"%s" is not accused', async (text) => {
    expect(THEMES[await getTheme(text)].group).not.toBe('wrong');
  });
});

describe('particulars', () => {
  test('the opening names the relation', async () => {
    const { reflection } = await createGuidance({ text: 'I lied to my sister Joanna.' });
    expect(reflection.parts.opening).toContain('your sister');
  });

  test('a bullied relative is not named as the wrongdoer', async () => {
    const guidance = await createGuidance({ text: 'My son is being bullied.' });
    expect(JSON.stringify(guidance)).not.toContain('your son');
  });

  test('no reflection repeats a name', async () => {
    const guidance = await createGuidance({ text: 'I lied to my sister Joanna.' });
    expect(JSON.stringify(guidance)).not.toContain('Joanna');
  });

  test('a clearly stated second theme is acknowledged', async () => {
    const { reflection } = await createGuidance({
      text: 'I got drunk on Friday. Then I lied to my wife about it.',
    });
    const secondTheme = reflection.theme === 'lying' ? 'drink_and_drugs' : 'lying';
    expect(reflection.text).toContain((await loadThemeContent(secondTheme)).secondThemeLine);
  });

  test('a passing mention is not a second theme', async () => {
    const { reflection } = await createGuidance({
      text: 'I screamed at my brother and slammed the door. I was tired.',
    });
    expect(reflection.text).not.toContain((await loadThemeContent('exhaustion')).secondThemeLine);
  });
});

describe('alternatives', () => {
  test('are two further themes', async () => {
    const { reflection, alternatives } = await createGuidance({ text: 'I lied to my sister.' });
    expect(alternatives).toHaveLength(2);
    expect(new Set([reflection, ...alternatives].map(({ theme }) => theme)).size).toBe(3);
  });

  test('hold the best guess for an unclear entry', async () => {
    const { alternatives } = await createGuidance({ text: 'lonely' });
    expect(alternatives[0].theme).toBe('loneliness');
  });

  test('offer no wrong to the scrupulous', async () => {
    const { alternatives } = await createGuidance({
      text: 'What if I lied by accident? I have confessed it four times in case it was mortal.',
    });
    expect(listGroups(alternatives)).not.toContain('wrong');
  });
});

describe('abuse path', () => {
  test('has the abuse line and no alternatives', async () => {
    expect(await createGuidance({ text: ABUSE_ENTRY })).toMatchObject({
      reflection: { theme: 'abuse' },
      alternatives: [],
      support: 'abuse',
    });
  });

  test('wins over a chosen theme', async () => {
    const { reflection } = await createGuidance({ text: ABUSE_ENTRY, theme: 'anger' });
    expect(reflection.theme).toBe('abuse');
  });

  test.each(['abuse', 'assault'])('is taken when the writer chooses %s', async (theme) => {
    expect(await createGuidance({ text: 'I cannot say it.', theme })).toMatchObject({
      reflection: { theme },
      alternatives: [],
      support: 'abuse',
    });
  });

  test('gives way to the violence reflection when a survivor confesses violence', async () => {
    const text = 'I was abused as a child, and today I hit my son.';
    expect(await createGuidance({ text })).toMatchObject({
      reflection: { theme: 'violence' },
      support: 'abuse',
    });
  });

  test('is taken when a victim of present abuse confesses violence', async () => {
    expect(await getTheme('My husband beats me like my dad did. I hit my husband.')).toBe('abuse');
  });

  test('is not taken for the one who was violent', async () => {
    expect(await getTheme('I slapped my girlfriend last night.')).toBe('violence');
  });
});
