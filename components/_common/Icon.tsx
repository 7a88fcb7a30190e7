import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '@/context/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Always decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
