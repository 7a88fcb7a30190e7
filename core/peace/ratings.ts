export const MIN_RATING = 1;
export const MAX_RATING = 5;
export const RATINGS = [1, 2, 3, 4, 5] as const;

export type Rating = (typeof RATINGS)[number];
export type RatingLabels = Record<Rating, string>;

export const MOOD_LABELS: RatingLabels = {
  1: 'Heavy',
  2: 'Low',
  3: 'Steady',
  4: 'Light',
  5: 'Joyful',
};

export const CALM_LABELS: RatingLabels = {
  1: 'Tense',
  2: 'Uneasy',
  3: 'Settled',
  4: 'At ease',
  5: 'Still',
};

export function roundToRating(mean: number): Rating {
  return RATINGS.find((rating) => mean < rating + 0.5) ?? MAX_RATING;
}

/** Rounds to the one decimal that is displayed. */
export function roundMean(mean: number): number {
  return Math.round(mean * 10) / 10;
}

/** 3 becomes "3.0". */
export function formatMean(mean: number): string {
  return roundMean(mean).toFixed(1);
}
