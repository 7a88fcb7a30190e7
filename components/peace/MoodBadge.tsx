import styled from 'styled-components/native';
import { Text } from '@/components/_common/Text';
import { TONES, type ColorName } from '@/context/theme/tokens';
import { roundMean, roundToRating, type Rating } from '@/core/peace/ratings';

// A diverging scale from amber to blue, which red-green colour blindness does not affect.
const MOOD_COLORS: Record<Rating, { foreground: ColorName; background: ColorName }> = {
  1: { foreground: 'onPrimary', background: 'warning' },
  2: TONES.warning,
  3: TONES.success,
  4: TONES.primary,
  5: { foreground: 'onPrimary', background: 'primary' },
};

/** `mood` can be a fractional mean, which takes the colour of the nearest rating. */
export function MoodBadge({ mood, size }: { mood: number; size: number }) {
  const { foreground, background } = MOOD_COLORS[roundToRating(mood)];
  return (
    <Circle $background={background} $size={size}>
      <Text variant='captionStrong' color={foreground} maxFontSizeMultiplier={1.2}>
        {roundMean(mood)}
      </Text>
    </Circle>
  );
}

const Circle = styled.View<{ $background: ColorName; $size: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;
