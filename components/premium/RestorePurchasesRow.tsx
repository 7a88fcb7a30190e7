import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { SettingRow } from '@/components/_common/SettingRow';
import { showToast } from '@/components/_common/toast';
import { useStoreRequest } from '@/hooks/usePurchases';
import { describeBillingError } from '@/services/billing/describeBillingError';
import type { BillingDependencies } from '@/services/billing/entitlementSync';
import { OUTCOME_MESSAGES } from './subscriptionText';

export function RestorePurchasesRow({ dependencies }: { dependencies: BillingDependencies }) {
  const { colors } = useTheme();
  const { sendRequest, pendingType } = useStoreRequest(dependencies, {
    onSuccess(outcome) {
      if (outcome !== 'cancelled') showToast(OUTCOME_MESSAGES[outcome]);
    },
    onError: (error) => showToast(describeBillingError(error)),
  });

  return (
    <SettingRow
      icon='refresh-outline'
      tone='neutral'
      title='Restore purchases'
      trailing={
        pendingType ? (
          <ActivityIndicator aria-label='Restoring' color={colors.secondary} />
        ) : undefined
      }
      onPress={() => sendRequest({ type: 'restore' })}
    />
  );
}
