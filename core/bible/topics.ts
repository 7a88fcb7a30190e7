import type { ThemeId } from '../guidance/themes';

/** The guidance themes listed under "When you are…", each with the word that completes the phrase. */
export const TOPIC_LABELS = {
  old_regret: 'Feeling guilty',
  lust: 'Tempted',
  anxiety: 'Afraid',
  grief: 'Grieving',
  shame: 'Ashamed',
  anger: 'Angry',
  loneliness: 'Lonely',
  low_mood: 'Low',
  exhaustion: 'Weary',
  doubt: 'Doubting',
  betrayal: 'Betrayed',
  resentment: 'Resentful',
  illness: 'Unwell',
  gratitude: 'Thankful',
} as const satisfies Partial<Record<ThemeId, string>>;

export type TopicId = keyof typeof TOPIC_LABELS;

export const TOPIC_IDS = Object.keys(TOPIC_LABELS) as TopicId[];
