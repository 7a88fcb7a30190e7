import { Chip } from '@/components/_common/Chip';
import { Column, Row } from '@/components/_common/layout';
import { ProgressBar } from '@/components/_common/ProgressBar';
import { Text } from '@/components/_common/Text';
import { formatProgress, type PlanProgress } from '@/core/plans/progress';

/** A plan's description, with its length or its progress. */
export function PlanOverview({ progress }: { progress: PlanProgress }) {
  const { plan, doneDays, nextDay } = progress;
  const isActive = doneDays.length > 0 && nextDay !== null;

  return (
    <Column $gap='list'>
      <Text variant='caption' color='secondary'>
        {plan.description}
      </Text>
      {isActive && <ProgressBar label='Progress' fraction={doneDays.length / plan.days.length} />}
      <Row>
        {nextDay ? (
          <Chip label={formatProgress(progress)} tone={isActive ? 'primary' : 'neutral'} />
        ) : (
          <Chip label={formatProgress(progress)} tone='success' icon='checkmark' />
        )}
      </Row>
    </Column>
  );
}
