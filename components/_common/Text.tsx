import type { TextProps as NativeTextProps } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName, TextVariant } from '@/context/theme/tokens';

/** Like the platforms' own bars, text that stays on screen grows less than text that scrolls. */
export const MAX_BAR_FONT_SCALE = 1.4;

// Beyond this scale, a long word in a title no longer fits a line on a small phone.
const MAX_TITLE_FONT_SCALE = 1.6;
const TITLE_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

type TextAlign = 'left' | 'center' | 'right';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextAlign;
};

export function Text({ variant = 'body', color = 'text', align = 'left', ...props }: TextProps) {
  const isTitle = TITLE_VARIANTS.includes(variant);
  const headingLevel = isTitle ? 1 : 2;
  return (
    <StyledText
      $variant={variant}
      $color={color}
      $align={align}
      aria-level={props.role === 'heading' ? headingLevel : undefined}
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : undefined}
      {...props}
    />
  );
}

const StyledText = styled.Text<{ $variant: TextVariant; $color: ColorName; $align: TextAlign }>`
  flex-shrink: 1;
  font-family: ${({ theme, $variant }) => theme.typography[$variant].fontFamily};
  font-size: ${({ theme, $variant }) => theme.typography[$variant].fontSize}px;
  line-height: ${({ theme, $variant }) => theme.typography[$variant].lineHeight}px;
  color: ${({ theme, $color }) => theme.colors[$color]};
  text-align: ${({ $align }) => $align};
`;
