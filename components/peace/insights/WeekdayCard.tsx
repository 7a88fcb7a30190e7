import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Fill, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import type { WeekdaySummary } from '@/core/peace/insights';
import { MAX_RATING } from '@/core/peace/ratings';
import { AxisLabel } from '../AxisLabel';
import { BASE_CHART_PROPS, Plot, usePlotWidth, Y_AXIS_WIDTH } from '../chart/Plot';
import { TitledCard } from '../TitledCard';
import { describeMean, formatOptionalMean, formatSummaryCaption } from './summaryText';

const BAR_WIDTH = 12;
const BAR_GAP = 2;
const BAR_RADIUS = 4;

export function WeekdayCard({ weekdays }: { weekdays: WeekdaySummary[] }) {
  const { colors } = useTheme();
  const plotWidth = usePlotWidth();
  const hasCalm = weekdays.some((weekday) => weekday.meanCalm !== null);
  const groupWidth = hasCalm ? 2 * BAR_WIDTH + BAR_GAP : BAR_WIDTH;
  const groupGap = plotWidth / weekdays.length - groupWidth;

  const bars = weekdays.flatMap(({ meanMood, meanCalm }) => {
    const moodBar = { value: meanMood ?? 0, frontColor: colors.primary, spacing: groupGap };
    const calmBar = { value: meanCalm ?? 0, frontColor: colors.success, spacing: groupGap };
    return hasCalm ? [{ ...moodBar, spacing: BAR_GAP }, calmBar] : [moodBar];
  });

  return (
    <TitledCard title='By weekday'>
      <View>
        <Plot
          minValue={0}
          renderChart={({ BarChart }) => (
            <View style={{ marginLeft: groupGap / 2 }}>
              <BarChart
                {...BASE_CHART_PROPS}
                disablePress
                data={bars}
                width={plotWidth}
                maxValue={MAX_RATING}
                initialSpacing={0}
                barWidth={BAR_WIDTH}
                barBorderTopLeftRadius={BAR_RADIUS}
                barBorderTopRightRadius={BAR_RADIUS}
              />
            </View>
          )}
        />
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

const Labels = styled(Row)`
  margin-left: ${Y_AXIS_WIDTH}px;
`;
