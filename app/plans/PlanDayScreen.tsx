import { Column } from '@/components/_common/layout';
import { QueryFallback } from '@/components/_common/QueryFallback';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Text } from '@/components/_common/Text';
import { DayDoneButton } from '@/components/plans/DayDoneButton';
import { PlanDayContent } from '@/components/plans/PlanDayContent';
import { useIsPremium } from '@/hooks/useEntitlement';
import { usePlan } from '@/hooks/usePlans';
import type { ScreenProps } from '../navigation/routes';

export function PlanDayScreen({ route }: ScreenProps<'PlanDay'>) {
  const { planId, day } = route.params;
  const isPremium = useIsPremium();
  const query = usePlan(planId);
  const planDay = query.data?.plan.days[day - 1];

  if (!query.data || !planDay) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryFallback query={query} errorTitle='This day could not open' />
      </Screen>
    );
  }

  const { plan, doneDays } = query.data;
  const isDone = doneDays.includes(day);
  return (
    <Screen
      header={<ScreenHeader title={`Day ${day} of ${plan.days.length}`} />}
      footer={isPremium && <DayDoneButton planId={planId} day={day} isDone={isDone} />}>
      <Column>
        <Text variant='caption' color='secondary'>
          {isDone ? `${plan.title} · Done` : plan.title}
        </Text>
        <Text role='heading' variant='title'>
          {planDay.title}
        </Text>
      </Column>
      <PlanDayContent planDay={planDay} />
    </Screen>
  );
}
