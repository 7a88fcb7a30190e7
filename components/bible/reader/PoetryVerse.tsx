import { memo } from 'react';
import { Text, useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useContentWidth } from '@/components/_common/_hooks/useContentWidth';
import { Fill } from '@/components/_common/layout';
import { Touchable } from '@/components/_common/Touchable';
import { splitPoetryLine } from '@/core/bible/poetryChunks';
import type { PoetryLine, PoetryRow } from '@/core/bible/readerRows';
import { getVerseButtonProps, type ScriptureStyle, type VerseControls } from './verseControls';
import { NO_BREAK_SPACE, NoteMarker, VerseNumber } from './VerseMarkers';

// In multiples of the font size.
const GUTTER_WIDTH = 1.15;
const THREE_DIGIT_GUTTER_WIDTH = 1.6;
const SECOND_LEVEL_INDENT = 0.9;
const HANGING_INDENT = 1.8;
const STANZA_GAP = 0.75;

type PoetryVerseProps = { row: PoetryRow; textStyle: ScriptureStyle; controls: VerseControls };

export function PoetryVerse({ row, textStyle, controls }: PoetryVerseProps) {
  const { verse, lines } = row;
  const { fontSize } = textStyle;
  const isMarked = controls.isMarked(verse);
  const gutterWidth = verse < 100 ? GUTTER_WIDTH : THREE_DIGIT_GUTTER_WIDTH;

  return (
    <Container
      {...getVerseButtonProps(controls, verse, lines.map(({ text }) => text).join(' '))}
      testID={isMarked ? 'marked-verse' : undefined}
      $isMarked={isMarked}
      style={{ marginTop: row.startsStanza ? fontSize * STANZA_GAP : 0 }}>
      <Text style={[textStyle, { minWidth: fontSize * gutterWidth }]}>
        {row.startsVerse && <VerseNumber verse={verse} />}
      </Text>
      <Fill>
        {lines.map((line, index) => (
          <WrappedLine
            key={index}
            line={line}
            textStyle={textStyle}
            hasNoteMarker={index === lines.length - 1 && controls.hasNote(verse)}
          />
        ))}
      </Fill>
    </Container>
  );
}

type WrappedLineProps = { line: PoetryLine; textStyle: ScriptureStyle; hasNoteMarker: boolean };

/**
 * Native Text has no hanging indent, so chunks of words wrap as flex items inside the indent, and a
 * negative margin moves the first chunk out of it.
 */
const WrappedLine = memo(function WrappedLine({
  line,
  textStyle,
  hasNoteMarker,
}: WrappedLineProps) {
  const { fonts } = useTheme();
  const { fontScale } = useWindowDimensions();
  const contentWidth = useContentWidth();
  const { fontSize } = textStyle;
  const noteMarker = hasNoteMarker && <NoteMarker fontSize={fontSize} />;

  if (line.kind === 'selah') {
    return (
      <Text style={[textStyle, { fontFamily: fonts.serifItalic, textAlign: 'right' }]}>
        {line.text + NO_BREAK_SPACE}
        {noteMarker}
      </Text>
    );
  }

  const indent = line.kind === 'indentedPoetryLine' ? SECOND_LEVEL_INDENT : 0;
  const firstChunkStyle = [textStyle, { marginLeft: (indent - HANGING_INDENT) * fontSize }];
  const lineWidth = contentWidth - (THREE_DIGIT_GUTTER_WIDTH * fontScale + indent) * fontSize;
  const chunks = splitPoetryLine(line.text, lineWidth, fontSize * fontScale);
  return (
    <Words style={{ paddingLeft: HANGING_INDENT * fontSize }}>
      {chunks.map((chunk, index) => (
        <Text key={index} style={index === 0 ? firstChunkStyle : textStyle}>
          {chunk + NO_BREAK_SPACE}
          {index === chunks.length - 1 && noteMarker}
        </Text>
      ))}
    </Words>
  );
});

const Container = styled(Touchable)<{ $isMarked: boolean }>`
  flex-direction: row;
  align-items: flex-start;
  padding: 0 ${({ theme }) => theme.spacing.xs}px 0 ${({ theme }) => theme.spacing.sm}px;
  border-radius: 8px;
  background-color: ${({ theme, $isMarked }) =>
    $isMarked ? theme.colors.primaryTint : 'transparent'};
`;

// The negative margin offsets the trailing space of the last word.
const Words = styled.View`
  margin-right: -4px;
  flex-direction: row;
  flex-wrap: wrap;
`;
