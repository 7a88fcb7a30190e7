import { Banner } from '@/components/_common/Banner';
import { useServices } from '@/context/services';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useStoreSubscription } from '@/hooks/useStoreSubscription';
import { describeActiveSubscription, OUTCOME_MESSAGES } from './subscriptionText';

/** Mounting this also re-syncs, which reclaims a purchase that was restored on another phone. */
export function ActiveSubscription() {
  const { system } = useServices();
  const { data: entitlement } = useEntitlement();
  const { data: subscription } = useStoreSubscription();
  if (!entitlement) return null;

  const manageAction = subscription && {
    label: 'Manage subscription',
    onPress: () => system.openUrl(subscription.managementUrl),
  };
  return (
    <Banner
      tone='success'
      icon='checkmark-circle-outline'
      message={`${OUTCOME_MESSAGES.active} ${describeActiveSubscription(entitlement, subscription)}.`}
      actions={manageAction ? [manageAction] : undefined}
    />
  );
}
