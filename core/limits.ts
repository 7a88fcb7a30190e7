// Lengths are in Unicode code points; see countCharacters.
export const MAX_ENTRY_LENGTH = 10_000;
export const MAX_REFLECTION_LENGTH = 1_200;
export const MAX_REFLECTION_WORDS = 200;
export const MIN_SUMMARY_LENGTH = 10;
export const MAX_SUMMARY_LENGTH = 280;
export const MAX_CHECK_IN_NOTE_LENGTH = 500;
export const MAX_CHECK_IN_TAGS = 5;
export const MAX_VERSE_NOTE_LENGTH = 2_000;

export const FREE_DAILY_REFLECTIONS = 5;
export const PREMIUM_DAILY_REFLECTIONS = 30;

export const REQUEST_TIMEOUT_MS = 30_000;
