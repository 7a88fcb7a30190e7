import { StyleSheet, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { ErrorState } from '@/components/_common/ErrorState';
import { Touchable } from '@/components/_common/Touchable';
import {
  getChartRange,
  getDateX,
  getNearestPointDistance,
  type ChartPoint,
} from '@/core/peace/chartLayout';
import { describeDailyMood, type DailyMood } from '@/core/peace/dailyMood';
import { MAX_RATING, MIN_RATING } from '@/core/peace/ratings';
import { useChartLibrary } from '../_hooks/useLibraries';
import { createLineSeries } from './createLineSeries';
import { DateAxis } from './DateAxis';
import { getPlotY, Plot, PLOT_HEIGHT, usePlotWidth, VERTICAL_PADDING } from './Plot';

const DOT_RADIUS = 4;

/** Plot draws the axes, and each point is a button, so the library draws only the line. */
const LINE_ONLY_PROPS = {
  height: PLOT_HEIGHT,
  disableScroll: true,
  hideAxesAndRules: true,
  hideDataPoints: true,
  xAxisThickness: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: 0,
  yAxisExtraHeight: VERTICAL_PADDING,
  endSpacing: 0,
};

type MoodChartProps = {
  /** Sorted by date, and not empty. */
  days: DailyMood[];
  today: string;
  onSelectDate: (localDate: string) => void;
};

export function MoodChart({ days, today, onSelectDate }: MoodChartProps) {
  const { colors, sizes } = useTheme();
  const plotWidth = usePlotWidth();
  const { data: library, error, refetch } = useChartLibrary();
  if (error) return <ErrorState title='The chart could not load' error={error} onRetry={refetch} />;

  const range = getChartRange(days, today);
  const getX = (date: string) => DOT_RADIUS + getDateX(date, range, plotWidth - 2 * DOT_RADIUS);
  const points = days.map((day) => ({ ...day, x: getX(day.localDate) }));

  // Narrowed where points are close, because overlapping targets would open the wrong day.
  function getTouchTargetStyle(point: ChartPoint) {
    const width = Math.min(sizes.touchTarget, getNearestPointDistance(point, points));
    const height = sizes.touchTarget;
    return {
      width,
      height,
      left: point.x - width / 2,
      top: getPlotY(point.meanMood, MIN_RATING) - height / 2,
    };
  }

  return (
    <View role='group' aria-label='Mood chart'>
      <Plot minValue={MIN_RATING}>
        <View
          aria-hidden
          style={[StyleSheet.absoluteFill, { pointerEvents: 'none', overflow: 'hidden' }]}>
          {library && (
            <library.LineChart
              // LineChart keeps its previous paths when only `spacing` changes, so it is remounted.
              key={points.map((point) => point.x).join()}
              {...LINE_ONLY_PROPS}
              width={plotWidth}
              maxValue={MAX_RATING - MIN_RATING}
              initialSpacing={points[0]?.x}
              dataSet={createLineSeries(points, colors)}
            />
          )}
        </View>
        {points.map((point) => (
          <PointButton
            key={point.localDate}
            label={describeDailyMood(point)}
            style={getTouchTargetStyle(point)}
            onPress={() => onSelectDate(point.localDate)}>
            <Dot />
          </PointButton>
        ))}
      </Plot>
      <DateAxis range={range} today={today} getX={getX} />
    </View>
  );
}

const PointButton = styled(Touchable)`
  position: absolute;
  align-items: center;
  justify-content: center;
`;

const Dot = styled.View`
  width: ${2 * DOT_RADIUS}px;
  height: ${2 * DOT_RADIUS}px;
  border-radius: ${DOT_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
