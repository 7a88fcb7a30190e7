import { Platform } from 'react-native';
import type { Billing, Offer, StoreSubscription } from '@/services/billing/billing';
import { BillingError } from '@/services/billing/BillingError';
import { encodeLocalProof } from '../localStoreProof';
import {
  isSubscriptionActive,
  localStoreLoaded,
  localStoreState,
  PRODUCTS,
  renewSubscriptionIfDue,
  startSubscription,
  updateSubscription,
  type LocalSubscription,
  type StoreMode,
} from './localStore';
import { createStandInState } from './standInState';

const SLOW_RESPONSE_DELAY_MS = 3_000;

const MANAGEMENT_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

type PurchasePrompt = { offer: Offer; resolvePrompt: (isConfirmed: boolean) => void };

export const purchaseSheetState = createStandInState<{ prompt: PurchasePrompt | null }>({
  prompt: null,
});

const changeListeners = new Set<() => void>();

/** Tells the app about a change made outside it, as a real store does. */
export function notifyStoreChange(): void {
  changeListeners.forEach((listener) => listener());
}

export const billing: Billing = {
  async getOffers() {
    await connectToStore();
    return listOffers();
  },

  async purchase(productId) {
    const mode = await connectToStore();
    const currentSubscription = readSubscription();
    if (currentSubscription?.isActive) return currentSubscription;

    const offer = listOffers().find((candidate) => candidate.productId === productId);
    if (!offer) throw new BillingError('unavailable');
    if (mode === 'cancelled' || !(await confirmPurchase(offer)))
      throw new BillingError('cancelled');
    if (mode === 'refused' || mode === 'pending') throw new BillingError(mode);
    return toStoreSubscription(startSubscription(offer, { inTrial: offer.isTrialEligible }));
  },

  async restore() {
    const mode = await connectToStore();
    if (mode === 'cancelled' || mode === 'refused') throw new BillingError(mode);
    updateSubscription({ needsRestore: false });
    return readSubscription();
  },

  async getEntitlement() {
    await connectToStore();
    return readSubscription();
  },

  addChangeListener(listener) {
    changeListeners.add(listener);
    return () => changeListeners.delete(listener);
  },
};

/** Simulates the connection's delay or failure, and returns the mode that the controls have set. */
async function connectToStore(): Promise<StoreMode> {
  await localStoreLoaded;
  const { mode } = localStoreState.get();
  // navigator.onLine is undefined on a phone, where only the control takes the store offline.
  if (mode === 'offline' || navigator.onLine === false) throw new BillingError('offline');
  if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
  return mode;
}

function listOffers(): Offer[] {
  const { isTrialEligible } = localStoreState.get();
  return Object.values(PRODUCTS).map((product) => ({ ...product, isTrialEligible }));
}

async function confirmPurchase(offer: Offer): Promise<boolean> {
  const isConfirmed = await new Promise<boolean>((resolvePrompt) =>
    purchaseSheetState.update({ prompt: { offer, resolvePrompt } })
  );
  purchaseSheetState.update({ prompt: null });
  return isConfirmed;
}

function readSubscription(): StoreSubscription | null {
  renewSubscriptionIfDue();
  const { subscription } = localStoreState.get();
  return subscription && !subscription.needsRestore ? toStoreSubscription(subscription) : null;
}

function toStoreSubscription(subscription: LocalSubscription): StoreSubscription {
  return {
    proof: encodeLocalProof(subscription),
    period: subscription.period,
    isActive: isSubscriptionActive(subscription),
    willRenew: subscription.willRenew,
    managementUrl: MANAGEMENT_URL,
  };
}
