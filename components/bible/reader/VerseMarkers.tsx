import Ionicons from '@expo/vector-icons/Ionicons';
import styled, { useTheme } from 'styled-components/native';

export const NO_BREAK_SPACE = '\u00A0';

// Native Text has no vertical-align, so verse numbers use the font's superscript glyphs.
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Must be nested in a Text, whose size it inherits. */
export function VerseNumber({ verse }: { verse: number }) {
  const digits = String(verse).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  return <Digits>{digits + NO_BREAK_SPACE}</Digits>;
}

/** Unlike Icon, it follows the system's text size, as the verse around it does. */
export function NoteMarker({ fontSize }: { fontSize: number }) {
  const { colors } = useTheme();
  return (
    <Ionicons
      testID='note-marker'
      name='document-text'
      allowFontScaling
      size={fontSize * 0.8}
      color={colors.primary}
    />
  );
}

const Digits = styled.Text`
  font-family: ${({ theme }) => theme.fonts.semibold};
  color: ${({ theme }) => theme.colors.primary};
`;
