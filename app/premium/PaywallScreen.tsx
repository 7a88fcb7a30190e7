import { Button } from '@/components/_common/Button';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { useCloseOnUpgrade } from '@/components/premium/_hooks/useCloseOnUpgrade';
import { ActiveSubscription } from '@/components/premium/ActiveSubscription';
import { PaywallOffer } from '@/components/premium/PaywallOffer';
import { PremiumBenefits } from '@/components/premium/PremiumBenefits';
import { QuotaNotice } from '@/components/premium/QuotaNotice';
import { PREMIUM_DAILY_REFLECTIONS } from '@/core/limits';
import { useIsPremium } from '@/hooks/useEntitlement';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScreenProps } from '../navigation/routes';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>) {
  const quota = route.params?.quota;
  const isPremium = useIsPremium();
  const goBack = useGoBack();
  useCloseOnUpgrade(isPremium);
  const header = <ScreenHeader leading='close' />;
  const doneButton = <Button label='Done' onPress={goBack} />;

  if (quota && quota.limit >= PREMIUM_DAILY_REFLECTIONS) {
    return (
      <Screen header={header} footer={doneButton}>
        <QuotaNotice quota={quota} layout='screen' />
      </Screen>
    );
  }

  if (isPremium) {
    return (
      <Screen header={header} footer={doneButton}>
        <PremiumBenefits showsAppMark />
        <ActiveSubscription />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {quota && <QuotaNotice quota={quota} layout='card' />}
      <PremiumBenefits showsAppMark={!quota} />
      <PaywallOffer />
    </Screen>
  );
}
