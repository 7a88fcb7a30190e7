import { memo } from 'react';
import { View } from 'react-native';
import type { ReaderRow } from '@/core/bible/readerRows';
import { ChapterHeading } from './ChapterHeading';
import { PoetryVerse } from './PoetryVerse';
import { ProseParagraph } from './ProseParagraph';
import type { ScriptureStyle, VerseControls } from './verseControls';

type ChapterRowProps = {
  row: ReaderRow;
  textStyle: ScriptureStyle;
  controls: VerseControls;
  onHeightChange: (row: ReaderRow, height: number) => void;
};

export const ChapterRow = memo(function ChapterRow(props: ChapterRowProps) {
  const { row, textStyle, controls, onHeightChange } = props;
  return (
    <View onLayout={({ nativeEvent }) => onHeightChange(row, nativeEvent.layout.height)}>
      {row.type === 'heading' && <ChapterHeading row={row} fontSize={textStyle.fontSize} />}
      {row.type === 'poetry' && <PoetryVerse row={row} textStyle={textStyle} controls={controls} />}
      {row.type === 'prose' && (
        <ProseParagraph row={row} textStyle={textStyle} controls={controls} />
      )}
    </View>
  );
});
