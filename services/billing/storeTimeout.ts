import { BillingError } from './BillingError';

export const STORE_TIMEOUT_MS = 15_000;

/** For store requests that show no prompt. A purchase or restore waits for the user instead. */
export function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('timeout')), STORE_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
