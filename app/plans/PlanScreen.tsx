import { Button } from '@/components/_common/Button';
import { Card, RowGroup } from '@/components/_common/layout';
import { QueryFallback } from '@/components/_common/QueryFallback';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Text } from '@/components/_common/Text';
import { PlanDayRow } from '@/components/plans/PlanDayRow';
import { PlanOverview } from '@/components/plans/PlanOverview';
import { RestartPlanButton } from '@/components/plans/RestartPlanButton';
import { useIsPremium } from '@/hooks/useEntitlement';
import { usePlan } from '@/hooks/usePlans';
import type { ScreenProps } from '../navigation/routes';

export function PlanScreen({ navigation, route }: ScreenProps<'Plan'>) {
  const { planId } = route.params;
  const isPremium = useIsPremium();
  const query = usePlan(planId);

  if (!query.data) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryFallback query={query} errorTitle='This plan could not open' />
      </Screen>
    );
  }

  const { plan, doneDays, nextDay } = query.data;
  const isStarted = doneDays.length > 0;
  // Completed days stay readable after Premium lapses.
  const isDayLocked = (day: number) => !isPremium && !doneDays.includes(day);

  function openDay(day: number) {
    if (isDayLocked(day)) navigation.navigate('Paywall');
    else navigation.navigate('PlanDay', { planId, day });
  }

  const verb = isStarted ? 'Continue' : 'Begin';
  const footer = nextDay && (
    <Button
      label={isPremium ? `${verb} with day ${nextDay.day}` : `${verb} with Premium`}
      onPress={() => openDay(nextDay.day)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={plan.title} />} footer={footer}>
      <Card>
        <PlanOverview progress={query.data} />
      </Card>
      <RowGroup>
        {plan.days.map((planDay) => (
          <PlanDayRow
            key={planDay.day}
            planDay={planDay}
            isDone={doneDays.includes(planDay.day)}
            isNext={planDay.day === nextDay?.day}
            isLocked={isDayLocked(planDay.day)}
            onPress={() => openDay(planDay.day)}
          />
        ))}
      </RowGroup>
      {nextDay && (
        <Text variant='caption' color='secondary' align='center'>
          Go at your own pace. The next day waits for you.
        </Text>
      )}
      {isPremium && isStarted && <RestartPlanButton planId={planId} />}
    </Screen>
  );
}
