/** `pending` is a purchase that awaits approval, for example by a parent or a bank. */
export type BillingErrorCode =
  'cancelled' | 'refused' | 'pending' | 'offline' | 'timeout' | 'unavailable';

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Store request failed with code "${code}"`);
    this.code = code;
  }
}
