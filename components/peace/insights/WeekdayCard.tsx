import { View } from 'react-native';
import styled from 'styled-components/native';
import { Fill, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import type { ColorName } from '@/context/theme/tokens';
import type { WeekdaySummary } from '@/core/peace/insights';
import { AxisLabel } from '../AxisLabel';
import { getPlotY, Plot, VERTICAL_PADDING, Y_AXIS_WIDTH } from '../chart/Plot';
import { TitledCard } from '../TitledCard';
import { describeMean, formatOptionalMean, formatSummaryCaption } from './summaryText';

export function WeekdayCard({ weekdays }: { weekdays: WeekdaySummary[] }) {
  const hasCalm = weekdays.some((weekday) => weekday.meanCalm !== null);

  return (
    <TitledCard title='By weekday'>
      <View>
        <Plot minValue={0}>
          <BarGroups $align='flex-end' $justify='space-around'>
            {weekdays.map(({ weekdayName, meanMood, meanCalm }) => (
              <BarGroup key={weekdayName} $align='flex-end'>
                <Bar $color='primary' style={{ height: getBarHeight(meanMood) }} />
                {hasCalm && <Bar $color='success' style={{ height: getBarHeight(meanCalm) }} />}
              </BarGroup>
            ))}
          </BarGroups>
        </Plot>
        <Labels $align='flex-start'>
          {weekdays.map((weekday) => (
            <Fill
              key={weekday.weekdayName}
              accessible
              role='img'
              aria-label={describeMean(
                weekday.weekdayName,
                weekday.meanMood,
                formatSummaryCaption(weekday)
              )}>
              <AxisLabel color='text'>{weekday.weekdayName.slice(0, 3)}</AxisLabel>
              <AxisLabel variant='footnoteStrong' color='primary'>
                {formatOptionalMean(weekday.meanMood)}
              </AxisLabel>
              {hasCalm && (
                <AxisLabel variant='footnoteStrong' color='success'>
                  {formatOptionalMean(weekday.meanCalm)}
                </AxisLabel>
              )}
              <AxisLabel>{weekday.checkInCount}</AxisLabel>
            </Fill>
          ))}
        </Labels>
      </View>
      <Text variant='footnote' color='secondary'>
        {'Under each day: '}
        <Text variant='footnoteStrong' color='primary'>
          average mood
        </Text>
        {hasCalm && (
          <Text variant='footnoteStrong' color='success'>
            , average calm
          </Text>
        )}
        {' and the number of check-ins.'}
      </Text>
    </TitledCard>
  );
}

function getBarHeight(rating: number | null): number {
  return getPlotY(0, 0) - getPlotY(rating ?? 0, 0);
}

const BarGroups = styled(Row)`
  flex: 1;
  padding-bottom: ${VERTICAL_PADDING}px;
`;

const BarGroup = styled(Row)`
  gap: 2px;
`;

const Bar = styled.View<{ $color: ColorName }>`
  width: 12px;
  border-top-left-radius: 4px;
  border-top-right-radius: 4px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Labels = styled(Row)`
  margin-left: ${Y_AXIS_WIDTH}px;
`;
