import { Button } from '@/components/_common/Button';
import { EmptyState } from '@/components/_common/EmptyState';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { InsightsReport } from '@/components/peace/insights/InsightsReport';
import { useIsPremium } from '@/hooks/useEntitlement';
import type { ScreenProps } from '../navigation/routes';

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>) {
  // The subscription can expire while this screen is open.
  const isPremium = useIsPremium();
  return (
    <Screen header={<ScreenHeader title='Insights' />}>
      {isPremium ? (
        <InsightsReport />
      ) : (
        <EmptyState
          icon='stats-chart-outline'
          title='Insights are part of Premium'
          message='Your check-ins, chart and calendar stay free.'>
          <Button
            label='See Premium'
            variant='tinted'
            onPress={() => navigation.navigate('Paywall')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
