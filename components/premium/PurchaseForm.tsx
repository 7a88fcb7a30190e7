import { useState } from 'react';
import { Banner } from '@/components/_common/Banner';
import { Button } from '@/components/_common/Button';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { Column } from '@/components/_common/layout';
import { SkeletonCards } from '@/components/_common/Skeleton';
import { Text } from '@/components/_common/Text';
import { TextButton } from '@/components/_common/TextButton';
import { useOffers, useStoreRequest } from '@/hooks/usePurchases';
import { useHasStorePurchase } from '@/hooks/useStoreSubscription';
import { describeBillingError } from '@/services/billing/describeBillingError';
import type { BillingDependencies } from '@/services/billing/entitlementSync';
import { AlwaysFreeNote } from './AlwaysFreeNote';
import { OfferCard } from './OfferCard';
import { formatRenewalTerms } from './offerText';
import { PaywallLinks } from './PaywallLinks';
import { OUTCOME_MESSAGES } from './subscriptionText';

/** For a user who is not Premium. */
export function PurchaseForm({ dependencies }: { dependencies: BillingDependencies }) {
  const offers = useOffers(dependencies.billing);
  const hasStorePurchase = useHasStorePurchase(dependencies.billing);
  const { sendRequest, pendingType, outcome, error } = useStoreRequest(dependencies);
  const [selectedProductId, setSelectedProductId] = useState<string | null>(null);

  const isBusy = pendingType !== null;
  const isUnverified = !isBusy && (hasStorePurchase || outcome === 'unverified');
  const selectedOffer =
    offers.data?.find((offer) => offer.productId === selectedProductId) ?? offers.data?.[0];
  const errorMessage = error && describeBillingError(error);
  const restorePurchases = () => sendRequest({ type: 'restore' });

  if (isUnverified) {
    return (
      <>
        <Banner role='alert' icon='time-outline' message={OUTCOME_MESSAGES.unverified} />
        <AlwaysFreeNote />
        <ErrorMessage message={errorMessage} />
        <Button label='Check again' onPress={restorePurchases} />
        <PaywallLinks />
      </>
    );
  }

  return (
    <>
      {offers.isPending && <SkeletonCards cardCount={2} />}
      {offers.error && (
        <Banner
          role='alert'
          icon='cloud-offline-outline'
          message={describeBillingError(offers.error)}
          actions={[{ label: 'Retry', onPress: offers.refetch }]}
        />
      )}
      {offers.data && (
        <Column role='radiogroup' aria-label='Subscription' $gap='list'>
          {offers.data.map((offer) => (
            <OfferCard
              key={offer.productId}
              offer={offer}
              isSelected={offer === selectedOffer}
              disabled={isBusy}
              onPress={() => setSelectedProductId(offer.productId)}
            />
          ))}
        </Column>
      )}
      <AlwaysFreeNote />
      <ErrorMessage message={errorMessage} />
      {(outcome === 'pending' || outcome === 'not_found') && (
        <Banner
          role='alert'
          icon='information-circle-outline'
          message={OUTCOME_MESSAGES[outcome]}
        />
      )}
      {selectedOffer && (
        <Column $gap='sm'>
          <Button
            label={selectedOffer.isTrialEligible ? 'Start free trial' : 'Subscribe'}
            isLoading={pendingType === 'purchase'}
            disabled={isBusy}
            onPress={() => sendRequest({ type: 'purchase', productId: selectedOffer.productId })}
          />
          <Text variant='footnote' color='secondary' align='center'>
            {`${formatRenewalTerms(selectedOffer)} Cancel in your store account at least a day before it renews.`}
          </Text>
        </Column>
      )}
      <PaywallLinks>
        <TextButton
          label={pendingType === 'restore' ? 'Restoring…' : 'Restore purchases'}
          color='secondary'
          disabled={isBusy}
          onPress={restorePurchases}
        />
      </PaywallLinks>
    </>
  );
}
