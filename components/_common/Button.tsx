import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { TONES, type ColorName } from '@/context/theme/tokens';
import { useIsLargeText } from './_hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  tinted: TONES.primary,
  neutral: TONES.neutral,
} as const;

type ButtonProps = Omit<TouchableProps, 'children'> & {
  variant?: keyof typeof VARIANTS;
  shape?: 'block' | 'pill';
  icon?: IconName;
  isLoading?: boolean;
  maxFontSizeMultiplier?: number;
};

export function Button({
  variant = 'primary',
  shape = 'block',
  icon,
  isLoading = false,
  disabled,
  maxFontSizeMultiplier,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const isPill = shape === 'pill';
  const isLargeText = useIsLargeText();

  return (
    <Container
      $background={background}
      $isPill={isPill}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} size={isPill ? 18 : 20} color={foreground} />
      )}
      <Text
        variant={isPill ? 'captionStrong' : 'bodyStrong'}
        color={foreground}
        align='center'
        maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {props.label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)<{ $background: ColorName; $isPill: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ $isPill }) => ($isPill ? 6 : 8)}px;
  max-width: 100%;
  min-height: ${({ theme, $isPill }) => ($isPill ? theme.sizes.touchTarget : 52)}px;
  padding: 8px ${({ $isPill }) => ($isPill ? 16 : 20)}px;
  border-radius: ${({ theme, $isPill }) => ($isPill ? theme.radius.pill : theme.radius.card)}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;
