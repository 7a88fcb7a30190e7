import { Banner } from '@/components/_common/Banner';
import { QueryFallback } from '@/components/_common/QueryFallback';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { PlanSection } from '@/components/plans/PlanSection';
import { selectActivePlans } from '@/core/plans/progress';
import { useIsPremium } from '@/hooks/useEntitlement';
import { usePlans } from '@/hooks/usePlans';
import type { ScreenProps } from '../navigation/routes';

export function PlansScreen({ navigation }: ScreenProps<'Plans'>) {
  const isPremium = useIsPremium();
  const query = usePlans();
  const plans = query.data ?? [];

  return (
    <Screen header={<ScreenHeader title='Plans' />}>
      {!isPremium && (
        <Banner
          tone='primary'
          icon='star-outline'
          message='Following a plan is part of Premium. You can look through each one first.'
          actions={[{ label: 'See Premium', onPress: () => navigation.navigate('Paywall') }]}
        />
      )}
      {!query.data && <QueryFallback query={query} errorTitle='The plans could not open' />}
      <PlanSection title='In progress' plans={selectActivePlans(plans)} />
      <PlanSection
        title='Choose a plan'
        plans={plans.filter(({ doneDays }) => doneDays.length === 0)}
      />
      <PlanSection title='Finished' plans={plans.filter(({ nextDay }) => nextDay === null)} />
    </Screen>
  );
}
