import { Banner } from '@/components/_common/Banner';
import { useBillingDependencies } from '@/hooks/useStoreSubscription';
import { AlwaysFreeNote } from './AlwaysFreeNote';
import { PaywallLinks } from './PaywallLinks';
import { PurchaseForm } from './PurchaseForm';

export function PaywallOffer() {
  const dependencies = useBillingDependencies();
  if (dependencies) return <PurchaseForm dependencies={dependencies} />;
  return (
    <>
      <Banner
        tone='neutral'
        icon='information-circle-outline'
        message='Subscriptions are unavailable in this version of Hyssop.'
      />
      <AlwaysFreeNote />
      <PaywallLinks />
    </>
  );
}
