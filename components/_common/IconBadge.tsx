import styled from 'styled-components/native';
import { TONES, type Tone } from '@/context/theme/tokens';
import { Icon, type IconName } from './Icon';

type IconBadgeProps = { icon: IconName; tone?: Tone; size?: number };

export function IconBadge({ icon, tone = 'primary', size = 40 }: IconBadgeProps) {
  return (
    <Circle $tone={tone} $size={size}>
      <Icon name={icon} size={Math.min(size / 2, 38)} color={TONES[tone].foreground} />
    </Circle>
  );
}

const Circle = styled.View<{ $tone: Tone; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;
