import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

/** The width of ContentColumn inside the screen's padding. Measuring it would cost a render. */
export function useContentWidth(): number {
  const { sizes, spacing } = useTheme();
  return Math.min(useWindowDimensions().width, sizes.contentWidth) - 2 * spacing.screen;
}
