import { z } from 'zod/v3';

const PROOF_PREFIX = 'local-store:';

const localPurchaseSchema = z.object({
  purchaseId: z.string().min(1),
  productId: z.string().min(1),
  expiresAt: z.string().datetime(),
  inTrial: z.boolean(),
  isRevoked: z.boolean(),
});

export type LocalPurchase = z.infer<typeof localPurchaseSchema>;

/** The proof is unsigned, so only the emulators' verifier may ever accept it. */
export function encodeLocalProof(purchase: LocalPurchase): string {
  return PROOF_PREFIX + JSON.stringify(localPurchaseSchema.parse(purchase));
}

export function decodeLocalProof(proof: string): LocalPurchase | null {
  if (!proof.startsWith(PROOF_PREFIX)) return null;
  try {
    return localPurchaseSchema.parse(JSON.parse(proof.slice(PROOF_PREFIX.length)));
  } catch {
    return null;
  }
}
