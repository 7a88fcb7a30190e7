import type { PropsWithChildren } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useContentWidth } from '@/components/_common/_hooks/useContentWidth';
import { MAX_RATING } from '@/core/peace/ratings';
import { AxisLabel } from '../AxisLabel';

export const Y_AXIS_WIDTH = 18;
export const PLOT_HEIGHT = 112;
export const VERTICAL_PADDING = 10;
const GRID_ROW_HEIGHT = 22;

type PlotProps = PropsWithChildren<{
  /** The value at the bottom of the y axis. The top is MAX_RATING. */
  minValue: number;
}>;

/** A y axis with grid lines, in the app's typography. Children are positioned with getPlotY. */
export function Plot({ minValue, children }: PlotProps) {
  const ticks = Array.from({ length: MAX_RATING - minValue + 1 }, (_, index) => minValue + index);
  return (
    <Container>
      {ticks.map((tick) => (
        <GridRow
          key={tick}
          aria-hidden
          style={{ top: getPlotY(tick, minValue) - GRID_ROW_HEIGHT / 2 }}>
          <AxisLabel align='left' style={{ width: Y_AXIS_WIDTH }}>
            {tick}
          </AxisLabel>
          <GridLine />
        </GridRow>
      ))}
      <PlotArea>{children}</PlotArea>
    </Container>
  );
}

export function getPlotY(value: number, minValue: number): number {
  return VERTICAL_PADDING + ((MAX_RATING - value) / (MAX_RATING - minValue)) * PLOT_HEIGHT;
}

/** The width of the plot area in a full-width Card. */
export function usePlotWidth(): number {
  const { spacing } = useTheme();
  return useContentWidth() - 2 * spacing.md - Y_AXIS_WIDTH;
}

const Container = styled.View`
  height: ${PLOT_HEIGHT + 2 * VERTICAL_PADDING}px;
`;

const GridRow = styled.View`
  position: absolute;
  flex-direction: row;
  align-items: center;
  width: 100%;
  height: ${GRID_ROW_HEIGHT}px;
`;

const GridLine = styled.View`
  flex: 1;
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const PlotArea = styled.View`
  flex: 1;
  margin-left: ${Y_AXIS_WIDTH}px;
`;
