import { openTestJournal } from '@/test/support/journalStorage';
import { ServerError } from '../backend/ServerError';
import { BillingError } from './BillingError';
import { cacheEntitlement, readCachedEntitlement } from './entitlementCache';
import { refreshEntitlement } from './entitlementSync';
import { loadOffers, purchaseSubscription, restoreSubscription } from './purchases';
import { STORE_TIMEOUT_MS } from './storeTimeout';

const DAY_MS = 86_400_000;
const NOW = Date.parse('2027-03-01T12:00:00Z');
const EXPIRES_AT = NOW + 30 * DAY_MS;
const SUBSCRIPTION = { proof: 'proof', isActive: true };
const ENTITLEMENT = {
  premium: true,
  productId: 'monthly',
  expiresAt: EXPIRES_AT,
  inTrial: false,
  lastVerifiedAt: NOW - DAY_MS,
};
const RESPONSE = {
  ...ENTITLEMENT,
  expiresAt: new Date(EXPIRES_AT).toISOString(),
  lastVerifiedAt: new Date(NOW).toISOString(),
};

let database;
let billing;
let callFunction;
let dependencies;

beforeEach(async () => {
  database = await openTestJournal();
  billing = {
    purchase: jest.fn().mockResolvedValue(SUBSCRIPTION),
    restore: jest.fn().mockResolvedValue(SUBSCRIPTION),
    getEntitlement: jest.fn().mockResolvedValue(SUBSCRIPTION),
  };
  callFunction = jest.fn().mockResolvedValue(RESPONSE);
  dependencies = { database, billing, backend: { callFunction } };
  jest.useFakeTimers({ now: NOW });
});
afterEach(() => jest.useRealTimers());

const isPremium = async () => (await readCachedEntitlement(database))?.isActive ?? false;

describe('the cache', () => {
  beforeEach(() => cacheEntitlement(database, ENTITLEMENT));

  test('holds until expiresAt, however long ago it was verified', async () => {
    jest.setSystemTime(EXPIRES_AT - 1);
    expect(await isPremium()).toBe(true);
  });

  test('lapses at expiresAt', async () => {
    jest.setSystemTime(EXPIRES_AT);
    expect(await isPremium()).toBe(false);
  });

  test('ignores a response that was verified earlier', async () => {
    await cacheEntitlement(database, { ...ENTITLEMENT, premium: false, lastVerifiedAt: 1 });
    expect(await isPremium()).toBe(true);
  });
});

describe('refreshEntitlement', () => {
  test.each([
    ['no purchase', null],
    ['a subscription that ended earlier', { ...SUBSCRIPTION, isActive: false }],
  ])('does not call the server for %s', async (_name, subscription) => {
    billing.getEntitlement.mockResolvedValue(subscription);
    await refreshEntitlement(dependencies);
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('sends only the proof', async () => {
    await refreshEntitlement(dependencies);
    expect(callFunction.mock.calls).toEqual([['syncEntitlement', { proof: 'proof' }]]);
  });

  test('ends Premium after a refund', async () => {
    await cacheEntitlement(database, ENTITLEMENT);
    billing.getEntitlement.mockResolvedValue({ ...SUBSCRIPTION, isActive: false });
    callFunction.mockResolvedValue({ ...RESPONSE, premium: false });
    await refreshEntitlement(dependencies);
    expect(await readCachedEntitlement(database)).toMatchObject({
      isActive: false,
      lastVerifiedAt: NOW,
    });
  });

  test('ends Premium when the store account has no subscription', async () => {
    await cacheEntitlement(database, ENTITLEMENT);
    billing.getEntitlement.mockResolvedValue(null);
    await refreshEntitlement(dependencies);
    expect(await isPremium()).toBe(false);
  });

  test('keeps a purchase that completes while the store is answering', async () => {
    await cacheEntitlement(database, { ...ENTITLEMENT, expiresAt: NOW - 1 });
    billing.getEntitlement.mockImplementation(async () => {
      await purchaseSubscription(dependencies, 'monthly');
      return null;
    });
    await refreshEntitlement(dependencies);
    expect(await isPremium()).toBe(true);
  });

  test('keeps Premium when the store fails', async () => {
    await cacheEntitlement(database, ENTITLEMENT);
    billing.getEntitlement.mockRejectedValue(new BillingError('offline'));
    await expect(refreshEntitlement(dependencies)).rejects.toThrow(BillingError);
    expect(await isPremium()).toBe(true);
  });

  test('keeps Premium when the server fails', async () => {
    await cacheEntitlement(database, ENTITLEMENT);
    callFunction.mockRejectedValue(new ServerError('unavailable'));
    await expect(refreshEntitlement(dependencies)).rejects.toThrow(ServerError);
    expect(await isPremium()).toBe(true);
  });

  test('completes a purchase whose verification failed', async () => {
    callFunction.mockRejectedValueOnce(new ServerError('timeout'));
    expect(await purchaseSubscription(dependencies, 'monthly')).toBe('unverified');
    await refreshEntitlement(dependencies);
    expect(await isPremium()).toBe(true);
  });
});

describe('purchase and restore', () => {
  test('a verified purchase grants Premium', async () => {
    expect(await purchaseSubscription(dependencies, 'monthly')).toBe('active');
    expect(await isPremium()).toBe(true);
  });

  test('a purchase that the server refuses grants nothing', async () => {
    callFunction.mockRejectedValue(new ServerError('refused'));
    await expect(purchaseSubscription(dependencies, 'monthly')).rejects.toThrow(ServerError);
    expect(await isPremium()).toBe(false);
  });

  test.each(['cancelled', 'pending'])('a %s purchase is an outcome, not an error', async (code) => {
    billing.purchase.mockRejectedValue(new BillingError(code));
    expect(await purchaseSubscription(dependencies, 'monthly')).toBe(code);
  });

  test('restoring an ended subscription finds nothing', async () => {
    billing.restore.mockResolvedValue({ ...SUBSCRIPTION, isActive: false });
    expect(await restoreSubscription(dependencies)).toBe('not_found');
  });
});

describe('loadOffers', () => {
  test('lists the yearly offer first', async () => {
    const offers = await loadOffers({
      getOffers: async () => [{ period: 'month' }, { period: 'year' }],
    });
    expect(offers).toEqual([{ period: 'year' }, { period: 'month' }]);
  });

  test('rejects if the store has no offers', async () => {
    await expect(loadOffers({ getOffers: async () => [] })).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('times out if the store never answers', async () => {
    const request = loadOffers({ getOffers: () => new Promise(() => undefined) });
    jest.advanceTimersByTime(STORE_TIMEOUT_MS);
    await expect(request).rejects.toMatchObject({ code: 'timeout' });
  });
});
