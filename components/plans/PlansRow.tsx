import { useNavigation } from '@react-navigation/native';
import { SettingRow } from '@/components/_common/SettingRow';
import { selectActivePlans } from '@/core/plans/progress';
import { usePlans } from '@/hooks/usePlans';

export function PlansRow() {
  const navigation = useNavigation();
  const { data: plans = [] } = usePlans();
  const [latest] = selectActivePlans(plans);

  return (
    <SettingRow
      title='Plans'
      subtitle={
        latest?.nextDay
          ? `Day ${latest.nextDay.day} · ${latest.plan.title}`
          : 'A reading and a prompt a day'
      }
      icon='calendar-outline'
      tone='success'
      onPress={() => navigation.navigate('Plans')}
    />
  );
}
