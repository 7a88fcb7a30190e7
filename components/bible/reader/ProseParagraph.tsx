import { Pressable, StyleSheet, Text, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Touchable } from '@/components/_common/Touchable';
import type { ProseRow } from '@/core/bible/readerRows';
import { useVersePress } from './_hooks/useVersePress';
import { getVerseButtonProps, type ScriptureStyle, type VerseControls } from './verseControls';
import { NO_BREAK_SPACE, NoteMarker, VerseNumber } from './VerseMarkers';

// In multiples of the font size.
const PARAGRAPH_GAP = 0.75;

type ProseParagraphProps = { row: ProseRow; textStyle: ScriptureStyle; controls: VerseControls };

/**
 * A nested native Text cannot have its own accessibility label or actions. Screen readers and
 * keyboards therefore use one button per verse, behind the text and sized by the verse's length.
 */
export function ProseParagraph({ row, textStyle, controls }: ProseParagraphProps) {
  return (
    <Container
      $isListItem={row.isListItem}
      style={{ marginTop: textStyle.fontSize * PARAGRAPH_GAP }}>
      <View style={StyleSheet.absoluteFill}>
        {row.segments.map(({ verse, text }) => (
          <Touchable
            key={verse}
            {...getVerseButtonProps(controls, verse, text)}
            style={{ flex: text.length }}
          />
        ))}
      </View>
      <ParagraphText row={row} textStyle={textStyle} controls={controls} />
    </Container>
  );
}

function ParagraphText({ row, textStyle, controls }: ProseParagraphProps) {
  const { colors } = useTheme();
  const { pressedVerse, pressableProps, containerProps, getSpanProps } = useVersePress(controls);

  function getBackgroundColor(verse: number) {
    if (verse === pressedVerse) return colors.muted;
    return controls.isMarked(verse) ? colors.primaryTint : undefined;
  }

  return (
    <Pressable aria-hidden accessible={false} tabIndex={-1} {...pressableProps}>
      <View {...containerProps}>
        {' '}
        <Text style={textStyle}>
          {row.segments.map(({ verse, text, startsVerse }) => (
            <Text
              key={verse}
              testID={controls.isMarked(verse) ? 'marked-verse' : undefined}
              style={{ backgroundColor: getBackgroundColor(verse) }}
              {...getSpanProps(verse)}>
              {startsVerse && <VerseNumber verse={verse} />}
              {text}
              {controls.hasNote(verse) && (
                <>
                  {NO_BREAK_SPACE}
                  <NoteMarker fontSize={textStyle.fontSize} />
                </>
              )}{' '}
            </Text>
          ))}
        </Text>
      </View>
    </Pressable>
  );
}

const Container = styled.View<{ $isListItem: boolean }>`
  padding-left: ${({ theme, $isListItem }) => theme.spacing[$isListItem ? 'xl' : 'sm']}px;
  padding-right: ${({ theme }) => theme.spacing.sm}px;
`;
