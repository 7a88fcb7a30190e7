import { z } from 'zod/v3';

export const TRIAL_DAYS = 7;

// A signed App Store transaction, the longest kind of proof, is about 6,000 characters.
const MAX_PROOF_LENGTH = 32_000;

export const syncEntitlementRequestSchema = z.object({
  proof: z.string().min(1).max(MAX_PROOF_LENGTH),
});

/** Timestamps are Unix milliseconds. */
export type Entitlement = {
  premium: boolean;
  productId: string | null;
  expiresAt: number | null;
  inTrial: boolean;
  lastVerifiedAt: number;
};

/** The response of `syncEntitlement`. Timestamps are ISO 8601. */
export type EntitlementResponse = Omit<Entitlement, 'expiresAt' | 'lastVerifiedAt'> & {
  expiresAt: string;
  lastVerifiedAt: string;
};

/** Ignores `lastVerifiedAt`, so a long period offline never ends a paid subscription early. */
export function isEntitlementActive(
  { premium, expiresAt }: Pick<Entitlement, 'premium' | 'expiresAt'>,
  now: number
): boolean {
  return premium && (expiresAt === null || now < expiresAt);
}
