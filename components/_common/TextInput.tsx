import type { Ref } from 'react';
import type {
  TextInput as NativeTextInput,
  TextInputProps as NativeTextInputProps,
} from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { TextVariant } from '@/context/theme/tokens';

/** `maxLength` is omitted: it cuts pasted text, and counts UTF-16 units instead of characters. */
export type TextInputProps = Omit<NativeTextInputProps, 'maxLength'> & {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
};

/** An unframed input. Forms use TextField, which adds the frame, label and error. */
export function TextInput({ label, variant = 'body', ...props }: TextInputProps) {
  const { colors, isDark, typography } = useTheme();
  // On iOS a line height misplaces the text of a single-line input.
  const lineHeight = props.multiline ? typography[variant].lineHeight : undefined;
  return (
    <StyledInput
      aria-label={label}
      $variant={variant}
      autoComplete='off'
      importantForAutofill='no'
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[{ lineHeight, outlineStyle: 'solid', outlineWidth: 0 }, props.style]}
    />
  );
}

const StyledInput = styled.TextInput<{ $variant: TextVariant }>`
  min-width: 0;
  padding: 0;
  font-family: ${({ theme, $variant }) => theme.typography[$variant].fontFamily};
  font-size: ${({ theme, $variant }) => theme.typography[$variant].fontSize}px;
  color: ${({ theme }) => theme.colors.text};
`;
