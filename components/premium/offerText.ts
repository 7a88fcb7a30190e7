import { TRIAL_DAYS } from '@/core/billing/entitlement';
import type { BillingPeriod, Offer } from '@/services/billing/billing';

export const PERIOD_LABELS: Record<BillingPeriod, string> = { month: 'Monthly', year: 'Yearly' };

export const TRIAL_LABEL = `${TRIAL_DAYS}-day free trial`;

/** "$39.99 a year" */
export function formatBilledPrice({ displayPrice, period }: Offer): string {
  return `${displayPrice} a ${period}`;
}

export function formatRenewalTerms(offer: Offer): string {
  const price = formatBilledPrice(offer);
  const charge = offer.isTrialEligible
    ? `Free for ${TRIAL_DAYS} days, then ${price}.`
    : `${price}, starting today.`;
  return `${charge} Renews until you cancel.`;
}
