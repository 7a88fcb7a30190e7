import { useCallback, useState } from 'react';
import { useWindowDimensions, type NativeScrollEvent } from 'react-native';
import { computeVerseBounds, extendRowRange, findRowIndex } from '@/core/bible/readerGeometry';
import type { ReaderRow } from '@/core/bible/readerRows';

/**
 * Mounts one window height of rows on each side of `startVerse`, and more during scrolling.
 * A virtualized list would place that verse from estimated heights, which fails for rows that
 * range from one line to several screens.
 */
export function useMountedRows(rows: ReaderRow[], startVerse: number, lineHeight: number) {
  const batchLineCount = Math.ceil(useWindowDimensions().height / lineHeight);
  const [rowHeights, setRowHeights] = useState(() => new Map<ReaderRow, number>());
  const [range, setRange] = useState(() => {
    const index = findRowIndex(rows, startVerse);
    const lineCounts = { before: batchLineCount, after: batchLineCount };
    return extendRowRange(rows, { start: index, end: index + 1 }, lineCounts);
  });
  const mountedRows = rows.slice(range.start, range.end);

  const setRowHeight = useCallback((row: ReaderRow, height: number) => {
    // A hidden screen can report a height of 0.
    if (height > 0) setRowHeights((heights) => new Map(heights).set(row, height));
  }, []);

  function mountNearbyRows({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const viewportHeight = layoutMeasurement.height;
    const distanceToEnd = contentSize.height - viewportHeight - contentOffset.y;
    const nextRange = extendRowRange(rows, range, {
      before: contentOffset.y < viewportHeight ? batchLineCount : 0,
      after: distanceToEnd < viewportHeight ? batchLineCount : 0,
    });
    // At the top no further scroll event follows, so all earlier rows mount.
    if (contentOffset.y <= 0) nextRange.start = 0;
    if (nextRange.start !== range.start || nextRange.end !== range.end) setRange(nextRange);
  }

  return {
    mountedRows,
    firstRowIndex: range.start,
    setRowHeight,
    verseBounds: computeVerseBounds(mountedRows, rowHeights),
    mountNearbyRows,
  };
}
