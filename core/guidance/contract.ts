import { z } from 'zod/v3';
import { entryTextSchema } from '../journal/entrySchema';
import { THEME_IDS, type ThemeId } from './themes';

export const guidanceRequestSchema = z.object({
  text: entryTextSchema,
  requestId: z.string().uuid(),
  // The callable protocol encodes undefined as null.
  theme: z.enum(THEME_IDS).nullish(),
  variant: z.number().int().safe().nonnegative().nullish(),
});

export const FLAG_REASONS = [
  'wrong_theme',
  'hurtful',
  'unsafe',
  'wrong_teaching',
  'other',
] as const;

export const flagReflectionRequestSchema = z
  .object({
    reason: z.enum(FLAG_REASONS),
    /** Random, and repeated by a retry, so that the flag is counted once. */
    flagId: z.string().uuid().nullish(),
  })
  .strict();

export type GuidanceRequest = z.infer<typeof guidanceRequestSchema>;
export type FlagReason = (typeof FLAG_REASONS)[number];

/** The kind of help line to offer beside a response. */
export type SupportKind = 'abuse' | 'crisis';

export type ReflectionParts = {
  opening: string;
  passage: string;
  reference: string;
  comment: string;
  step: string;
  prayer: string;
};

export type ComposedReflection = {
  theme: ThemeId;
  /** All parts in reading order, ending with GUIDANCE_DISCLAIMER. */
  text: string;
  parts: ReflectionParts;
};

export type QuotaStatus = {
  remaining: number;
  limit: number;
  /** ISO 8601 timestamp of the next UTC midnight. */
  resetsAt: string;
};

export type ReadyGuidance = ComposedReflection &
  QuotaStatus & {
    result: 'ready';
    alternatives: ComposedReflection[];
    support: SupportKind | null;
  };

export type GuidanceResponse =
  | ReadyGuidance
  | { result: 'crisis' }
  | { result: 'over_quota'; limit: number; resetsAt: string; support: SupportKind | null };
