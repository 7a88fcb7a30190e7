import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';
import { TRIAL_DAYS } from '@/core/billing/entitlement';
import type { BillingPeriod, Offer } from '@/services/billing/billing';
import { createId } from '@/services/createId';
import type { LocalPurchase } from '../localStoreProof';
import { createStandInState } from './standInState';

const STORAGE_KEY = 'dev.store';

export type Product = Omit<Offer, 'isTrialEligible'>;

export const PRODUCTS: Record<BillingPeriod, Product> = {
  month: { productId: 'premium_monthly', period: 'month', displayPrice: '$4.99' },
  year: { productId: 'premium_yearly', period: 'year', displayPrice: '$39.99' },
};

export type StoreMode = 'normal' | 'cancelled' | 'refused' | 'pending' | 'slow' | 'offline';

export type LocalSubscription = LocalPurchase & {
  period: BillingPeriod;
  willRenew: boolean;
  /** True for a purchase made on another phone, which only `restore` finds. */
  needsRestore: boolean;
};

type LocalStoreState = {
  mode: StoreMode;
  isTrialEligible: boolean;
  subscription: LocalSubscription | null;
};

export const localStoreState = createStandInState<LocalStoreState>({
  mode: 'normal',
  isTrialEligible: true,
  subscription: null,
});

/** The state is kept in AsyncStorage, because a development client has no localStorage. */
export const localStoreLoaded = AsyncStorage.getItem(STORAGE_KEY).then((storedJson) => {
  localStoreState.update(JSON.parse(storedJson ?? '{}') as Partial<LocalStoreState>);
  localStoreState.subscribe(
    () => void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(localStoreState.get()))
  );
});

export function startSubscription(
  { productId, period }: Product,
  { inTrial = false, needsRestore = false } = {}
): LocalSubscription {
  const expiry = inTrial ? dayjs().add(TRIAL_DAYS, 'day') : dayjs().add(1, period);
  const subscription = {
    purchaseId: createId(),
    productId,
    period,
    expiresAt: expiry.toISOString(),
    inTrial,
    isRevoked: false,
    willRenew: true,
    needsRestore,
  };
  localStoreState.update({ subscription, isTrialEligible: false });
  return subscription;
}

export function updateSubscription(changes: Partial<LocalSubscription>): void {
  const { subscription } = localStoreState.get();
  if (subscription) localStoreState.update({ subscription: { ...subscription, ...changes } });
}

export function isSubscriptionActive({ isRevoked, expiresAt }: LocalSubscription): boolean {
  return !isRevoked && dayjs().isBefore(expiresAt);
}

export function renewSubscriptionIfDue(): void {
  const { subscription } = localStoreState.get();
  if (!subscription?.willRenew || isSubscriptionActive(subscription)) return;
  const expiresAt = dayjs().add(1, subscription.period).toISOString();
  updateSubscription({ expiresAt, inTrial: false });
}
