import { useNavigation } from '@react-navigation/native';
import { SectionHeading } from '@/components/_common/SectionHeading';
import { Text } from '@/components/_common/Text';
import { TouchableCard } from '@/components/_common/TouchableCard';
import { formatProgress, type PlanProgress } from '@/core/plans/progress';
import { PlanOverview } from './PlanOverview';

export function PlanSection({ title, plans }: { title: string; plans: PlanProgress[] }) {
  const navigation = useNavigation();
  if (plans.length === 0) return null;

  return (
    <>
      <SectionHeading title={title} />
      {plans.map((progress) => (
        <TouchableCard
          key={progress.plan.id}
          label={`${progress.plan.title}, ${formatProgress(progress)}`}
          accessibilityHint={progress.plan.description}
          onPress={() => navigation.navigate('Plan', { planId: progress.plan.id })}>
          <Text variant='bodyStrong'>{progress.plan.title}</Text>
          <PlanOverview progress={progress} />
        </TouchableCard>
      ))}
    </>
  );
}
