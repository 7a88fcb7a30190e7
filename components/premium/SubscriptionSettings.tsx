import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { useServices } from '@/context/services';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useBillingDependencies, useStoreSubscription } from '@/hooks/useStoreSubscription';
import { RestorePurchasesRow } from './RestorePurchasesRow';
import { describeActiveSubscription } from './subscriptionText';

export function SubscriptionSettings() {
  const navigation = useNavigation();
  const { system } = useServices();
  const dependencies = useBillingDependencies();
  const { data: entitlement } = useEntitlement();
  const { data: subscription } = useStoreSubscription();

  function getSubtitle() {
    if (!entitlement) return 'Plans, dictation, search and insights';
    if (!entitlement.isActive) return 'Ended. Everything you wrote is still here.';
    return describeActiveSubscription(entitlement, subscription);
  }

  return (
    <RowGroup>
      <SettingRow
        icon='star-outline'
        tone='warning'
        title='Premium'
        subtitle={getSubtitle()}
        onPress={() => navigation.navigate('Paywall')}
      />
      {subscription && (subscription.isActive || subscription.willRenew) && (
        <SettingRow
          icon='card-outline'
          tone='neutral'
          title='Manage subscription'
          onPress={() => system.openUrl(subscription.managementUrl)}
        />
      )}
      {dependencies && <RestorePurchasesRow dependencies={dependencies} />}
    </RowGroup>
  );
}
