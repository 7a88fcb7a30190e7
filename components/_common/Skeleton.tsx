import { Animated, View } from 'react-native';
import styled from 'styled-components/native';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useAnimatedProgress } from './_hooks/useAnimatedProgress';
import { Card, Column } from './layout';

/** A local query finishes sooner. Its skeleton would only flash, and delay the content. */
const SKELETON_DELAY_MS = 250;
const LINE_HEIGHT = 14;
const LINE_GAP = 12;

export function SkeletonLines({ lineCount = 3 }: { lineCount?: number }) {
  const isVisible = useHasElapsed(SKELETON_DELAY_MS);
  return (
    <View style={{ height: lineCount * (LINE_HEIGHT + LINE_GAP) - LINE_GAP }}>
      {isVisible && <PulsingLines lineCount={lineCount} />}
    </View>
  );
}

export function SkeletonCards({ cardCount = 3 }: { cardCount?: number }) {
  if (!useHasElapsed(SKELETON_DELAY_MS)) return null;
  return (
    <Column accessible role='progressbar' aria-label='Loading' $gap='list'>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <PulsingLines lineCount={3} />
        </Card>
      ))}
    </Column>
  );
}

function PulsingLines({ lineCount }: { lineCount: number }) {
  const progress = useAnimatedProgress({ durationMs: 1400, isLooping: true });
  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.4, 1] });
  return (
    <Animated.View style={{ opacity, gap: LINE_GAP }}>
      {Array.from({ length: lineCount }, (_, index) => (
        <Line key={index} $isLast={index === lineCount - 1} />
      ))}
    </Animated.View>
  );
}

const Line = styled.View<{ $isLast: boolean }>`
  width: ${({ $isLast }) => ($isLast ? 55 : 100)}%;
  height: ${LINE_HEIGHT}px;
  border-radius: ${LINE_HEIGHT / 2}px;
  background-color: ${({ theme }) => theme.colors.muted};
`;
