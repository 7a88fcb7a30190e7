import styled from 'styled-components/native';
import { Icon } from '@/components/_common/Icon';
import { IconBadge } from '@/components/_common/IconBadge';
import { Fill } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { Touchable } from '@/components/_common/Touchable';
import type { PlanDay } from '@/core/plans/plan';

type PlanDayRowProps = {
  planDay: PlanDay;
  isDone: boolean;
  isNext: boolean;
  isLocked: boolean;
  onPress: () => void;
};

export function PlanDayRow({ planDay, isDone, isNext, isLocked, onPress }: PlanDayRowProps) {
  const { day, title, ref: reference } = planDay;
  const labelParts = [`Day ${day}`, title, reference, isDone && 'done', isLocked && 'with Premium'];

  return (
    <Container label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      {isDone ? (
        <IconBadge icon='checkmark' tone='success' />
      ) : (
        <DayNumber $isNext={isNext}>
          <Text
            variant='bodyStrong'
            color={isNext ? 'primary' : 'secondary'}
            maxFontSizeMultiplier={1.4}>
            {day}
          </Text>
        </DayNumber>
      )}
      <Fill>
        <Text variant={isNext ? 'bodyStrong' : 'body'}>{title}</Text>
        <Text variant='caption' color='secondary'>
          {reference}
        </Text>
      </Fill>
      <Icon name={isLocked ? 'lock-closed-outline' : 'chevron-forward'} color='secondary' />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.list}px;
  padding: ${({ theme }) => theme.spacing.sm}px 0;
`;

const DayNumber = styled.View<{ $isNext: boolean }>`
  width: 40px;
  height: 40px;
  align-items: center;
  justify-content: center;
  border-radius: 20px;
  background-color: ${({ theme, $isNext }) => theme.colors[$isNext ? 'primaryTint' : 'muted']};
`;
