import styled from 'styled-components/native';
import { TONES, type ColorName, type Tone } from '@/context/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  color?: ColorName;
  /** Draws a tinted circle behind the icon. */
  tone?: Tone;
};

export function IconButton({ icon, color, tone, ...props }: IconButtonProps) {
  return (
    <Container $tone={tone} {...props}>
      <Icon name={icon} size={tone ? 20 : 24} color={tone ? TONES[tone].foreground : color} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $tone?: Tone }>`
  width: ${({ theme }) => theme.sizes.touchTarget}px;
  height: ${({ theme }) => theme.sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $tone }) =>
    $tone ? theme.colors[TONES[$tone].background] : 'transparent'};
`;
