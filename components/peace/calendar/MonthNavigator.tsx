import dayjs from 'dayjs';
import { useState } from 'react';
import styled from 'styled-components/native';
import { Icon } from '@/components/_common/Icon';
import { IconButton } from '@/components/_common/IconButton';
import { Row } from '@/components/_common/layout';
import { OptionSheet } from '@/components/_common/OptionSheet';
import { MAX_BAR_FONT_SCALE, Text } from '@/components/_common/Text';
import { Touchable } from '@/components/_common/Touchable';
import { addMonths, getMonth } from '@/core/peace/dateRanges';
import { useCheckInMonths } from '@/hooks/useCheckIns';

type MonthNavigatorProps = { month: string; today: string; onChange: (month: string) => void };

export function MonthNavigator({ month, today, onChange }: MonthNavigatorProps) {
  const { data: checkInMonths = [] } = useCheckInMonths();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const months = [...new Set([getMonth(today), ...checkInMonths])].sort().reverse();
  const hasLaterMonth = months.some((candidate) => candidate > month);

  return (
    <Row>
      <IconButton
        label='Previous month'
        icon='chevron-back'
        isRepeatable
        onPress={() => onChange(addMonths(month, -1))}
      />
      <TitleButton
        label={`${formatMonthTitle(month)}, choose a month`}
        onPress={() => setIsSheetOpen(true)}>
        <Text variant='bodyStrong' align='center' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatMonthTitle(month)}
        </Text>
        <Icon name='chevron-down' size={16} color='secondary' />
      </TitleButton>
      <IconButton
        label='Next month'
        icon='chevron-forward'
        color={hasLaterMonth ? 'text' : 'secondary'}
        disabled={!hasLaterMonth}
        isRepeatable
        onPress={() => onChange(addMonths(month, 1))}
      />
      {isSheetOpen && (
        <OptionSheet
          title='Go to a month'
          options={months.map((value) => ({ value, label: formatMonthTitle(value) }))}
          value={month}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

function formatMonthTitle(month: string): string {
  return dayjs(month).format('MMMM YYYY');
}

const TitleButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
`;
