import styled from 'styled-components/native';
import type { ColorName } from '@/context/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type TextButtonProps = Omit<TouchableProps, 'children'> & {
  color?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
  maxFontSizeMultiplier?: number;
};

export function TextButton({
  color = 'primary',
  icon,
  trailingIcon,
  maxFontSizeMultiplier,
  ...props
}: TextButtonProps) {
  return (
    <Container {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant='captionStrong' color={color} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {props.label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  min-width: ${({ theme }) => theme.sizes.touchTarget}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding: ${({ theme }) => theme.spacing.sm}px 0;
`;
