import dayjs from 'dayjs';
import styled from 'styled-components/native';
import { Row } from '@/components/_common/layout';
import { CHART_DAY_COUNT } from '@/core/peace/chartLayout';
import { addDays, type DateRange } from '@/core/peace/dateRanges';
import { AxisLabel } from '../AxisLabel';
import { Y_AXIS_WIDTH } from './Plot';

const MIDDLE_LABEL_WIDTH = 80;

type DateAxisProps = { range: DateRange; today: string; getX: (date: string) => number };

export function DateAxis({ range, today, getX }: DateAxisProps) {
  const middleDate = addDays(range.startDate, CHART_DAY_COUNT / 2 - 1);
  const formatLabel = (date: string) => (date === today ? 'Today' : dayjs(date).format('D MMM'));
  return (
    <Container aria-hidden $justify='space-between'>
      <AxisLabel>{formatLabel(range.startDate)}</AxisLabel>
      <MiddleLabel style={{ left: getX(middleDate) - MIDDLE_LABEL_WIDTH / 2 }}>
        {formatLabel(middleDate)}
      </MiddleLabel>
      <AxisLabel>{formatLabel(range.endDate)}</AxisLabel>
    </Container>
  );
}

const Container = styled(Row)`
  margin-left: ${Y_AXIS_WIDTH}px;
  pointer-events: none;
`;

const MiddleLabel = styled(AxisLabel)`
  position: absolute;
  width: ${MIDDLE_LABEL_WIDTH}px;
`;
