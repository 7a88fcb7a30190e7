import { formatDate } from '@/core/time/dates';
import type { StoreSubscription } from '@/services/billing/billing';
import { BILLING_MESSAGES } from '@/services/billing/describeBillingError';
import type { CachedEntitlement } from '@/services/billing/entitlementCache';
import type { PurchaseOutcome } from '@/services/billing/purchases';
import { PERIOD_LABELS } from './offerText';

/** Cancelling was the user's own choice, so it has no message. */
export const OUTCOME_MESSAGES: Record<Exclude<PurchaseOutcome, 'cancelled'>, string> = {
  active: 'Premium is active.',
  unverified:
    'Your purchase is safe with the store, and Hyssop is still confirming it. You do not need to buy again.',
  pending: BILLING_MESSAGES.pending,
  not_found: 'No active subscription was found for this store account.',
};

/** Without `subscription`, as when offline, the text does not say whether Premium will renew. */
export function describeActiveSubscription(
  { expiresAt, inTrial }: CachedEntitlement,
  subscription: StoreSubscription | null | undefined
): string {
  if (expiresAt === null) return 'Active';
  const date = formatDate(expiresAt);
  if (!subscription) return `${inTrial ? 'Free trial' : 'Active'} until ${date}`;

  const periodLabel = PERIOD_LABELS[subscription.period];
  if (!subscription.willRenew) return `${inTrial ? 'Free trial' : periodLabel}, ends on ${date}`;
  return inTrial
    ? `Free trial until ${date}, then billed ${periodLabel.toLowerCase()}`
    : `${periodLabel}, renews on ${date}`;
}
