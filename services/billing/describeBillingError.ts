import { describeError } from '../describeError';
import { BillingError, type BillingErrorCode } from './BillingError';

export const BILLING_MESSAGES: Record<BillingErrorCode, string> = {
  cancelled: 'The store request was cancelled.',
  refused:
    'The store declined the request, and you have not been charged. Check your store account and payment method, then try again.',
  pending:
    'Your purchase is waiting for approval. Premium starts as soon as the store confirms it.',
  offline: 'The store could not be reached. Check your connection, then try again.',
  timeout: 'The store took too long to answer. Try again in a moment.',
  unavailable: 'The store is not available at the moment. Try again later.',
};

export function describeBillingError(error: unknown): string {
  return error instanceof BillingError ? BILLING_MESSAGES[error.code] : describeError(error);
}
