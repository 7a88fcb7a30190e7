import { Animated } from 'react-native';
import styled from 'styled-components/native';
import { useAnimatedProgress } from './_hooks/useAnimatedProgress';
import { Card, Column } from './layout';

export function SkeletonLines({ lineCount = 3 }: { lineCount?: number }) {
  const progress = useAnimatedProgress({ durationMs: 1400, isLooping: true });
  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.4, 1] });
  return (
    <Animated.View style={{ opacity }}>
      <Column $gap='list'>
        {Array.from({ length: lineCount }, (_, index) => (
          <Line key={index} $isLast={index === lineCount - 1} />
        ))}
      </Column>
    </Animated.View>
  );
}

export function SkeletonCards({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <Column accessible role='progressbar' aria-label='Loading' $gap='list'>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonLines />
        </Card>
      ))}
    </Column>
  );
}

const Line = styled.View<{ $isLast: boolean }>`
  width: ${({ $isLast }) => ($isLast ? 55 : 100)}%;
  height: 14px;
  border-radius: 7px;
  background-color: ${({ theme }) => theme.colors.muted};
`;
