import type { TextProps as NativeTextProps } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName, TextVariant } from '@/context/theme/tokens';

type TextAlign = 'left' | 'center' | 'right';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextAlign;
};

export function Text({ variant = 'body', color = 'text', align = 'left', ...props }: TextProps) {
  return <StyledText $variant={variant} $color={color} $align={align} {...props} />;
}

const StyledText = styled.Text<{ $variant: TextVariant; $color: ColorName; $align: TextAlign }>`
  flex-shrink: 1;
  font-family: ${({ theme, $variant }) => theme.typography[$variant].fontFamily};
  font-size: ${({ theme, $variant }) => theme.typography[$variant].fontSize}px;
  line-height: ${({ theme, $variant }) => theme.typography[$variant].lineHeight}px;
  color: ${({ theme, $color }) => theme.colors[$color]};
  text-align: ${({ $align }) => $align};
`;
