import { useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ChapterText } from '@/core/bible/bookText';
import { layOutChapter } from '@/core/bible/chapterLayout';
import { buildReaderRows } from '@/core/bible/readerRows';
import type { VerseReference } from '@/core/bible/reference';
import { usePreference } from '@/hooks/usePreference';
import { useChapterScroll } from './_hooks/useChapterScroll';
import { useMountedRows } from './_hooks/useMountedRows';
import { useSaveReadingPosition } from './_hooks/useSaveReadingPosition';
import { ChapterRow } from './ChapterRow';
import type { ScriptureStyle, VerseControls } from './verseControls';

const LINE_HEIGHT_RATIO = 1.6;

type ChapterListProps = {
  chapterText: ChapterText;
  /** The chapter and the verse to scroll to. It must not change while the list is mounted. */
  start: VerseReference;
  selectedVerse: number | null;
  controls: VerseControls;
};

export function ChapterList({ chapterText, start, selectedVerse, controls }: ChapterListProps) {
  const { spacing } = useTheme();
  const textStyle = useScriptureStyle();
  const lineHeight = textStyle.lineHeight * useWindowDimensions().fontScale;
  const [viewportHeight, setViewportHeight] = useState(0);
  const rows = useMemo(() => buildReaderRows(layOutChapter(chapterText)), [chapterText]);
  const saveReadingPosition = useSaveReadingPosition(start);
  const { mountedRows, firstRowIndex, verseBounds, setRowHeight, mountNearbyRows } = useMountedRows(
    rows,
    start.verse,
    lineHeight
  );
  const { scrollRef, isPositioned, trackScroll } = useChapterScroll({
    verseBounds,
    startVerse: start.verse,
    selectedVerse,
    lineHeight,
    viewportHeight,
    onTopVerseChange: saveReadingPosition,
  });

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) setViewportHeight(layout.height);
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID='chapter'
      style={{ opacity: isPositioned ? 1 : 0 }}
      contentContainerStyle={{ paddingHorizontal: spacing.list, paddingBottom: spacing.xl }}
      // Holds the text still when earlier rows mount or the font size changes.
      maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      scrollEventThrottle={16}
      onLayout={measureViewport}
      onScroll={({ nativeEvent }) => {
        trackScroll(nativeEvent);
        mountNearbyRows(nativeEvent);
      }}>
      {mountedRows.map((row, index) => (
        <ChapterRow
          key={firstRowIndex + index}
          row={row}
          textStyle={textStyle}
          controls={controls}
          onHeightChange={setRowHeight}
        />
      ))}
    </ScrollView>
  );
}

function useScriptureStyle(): ScriptureStyle {
  const { colors, fonts } = useTheme();
  const [fontSize] = usePreference('bibleFontSize');
  return useMemo(
    () => ({
      fontFamily: fonts.serif,
      fontSize,
      lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
      color: colors.text,
    }),
    [colors, fonts, fontSize]
  );
}
