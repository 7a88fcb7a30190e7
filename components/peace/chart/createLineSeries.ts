import type { DataSet } from 'react-native-gifted-charts';
import type { AppTheme } from '@/context/theme/tokens';
import { findConsecutiveRuns, type ChartPoint } from '@/core/peace/chartLayout';
import { MIN_RATING } from '@/core/peace/ratings';

type Vertex = Pick<ChartPoint, 'x' | 'meanMood'>;

/** A dotted line joins all points. Only consecutive days get the solid line and the area fill. */
export function createLineSeries(points: ChartPoint[], colors: AppTheme['colors']): DataSet[] {
  const runs = findConsecutiveRuns(points);
  const areaVertices = runs.flatMap(({ startIndex, endIndex }) =>
    createAreaOutline(points.slice(startIndex, endIndex + 1))
  );
  const areaSeries = {
    data: toLineData(areaVertices),
    areaChart: true,
    color: 'transparent',
    startFillColor: colors.primary,
    endFillColor: colors.primary,
    startOpacity: 0.18,
    endOpacity: 0.06,
  };

  const data = toLineData(points);
  const dottedSeries = { data, color: colors.secondary, thickness: 1, strokeDashArray: [2, 4] };
  const solidSeries = runs
    .filter((run) => run.endIndex > run.startIndex)
    .map((run) => ({ ...run, data, color: colors.primary, thickness: 2 }));
  return [areaSeries, dottedSeries, ...solidSeries];
}

/** Adds a vertex on the baseline at each end of `run`, which gives its area vertical sides. */
function createAreaOutline(run: Vertex[]): Vertex[] {
  const toBaseline = ({ x }: Vertex) => ({ x, meanMood: MIN_RATING });
  return [...run.slice(0, 1).map(toBaseline), ...run, ...run.slice(-1).map(toBaseline)];
}

/** LineChart's y axis starts at 0, and `spacing` is the distance to the next item. */
function toLineData(vertices: Vertex[]): DataSet['data'] {
  return vertices.map(({ x, meanMood }, index) => ({
    value: meanMood - MIN_RATING,
    spacing: (vertices[index + 1]?.x ?? x) - x,
  }));
}
