import { Animated, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from '@/components/_common/Icon';

const CIRCLE_SIZE = 112;

/** A leaf that drifts down into a widening circle as `progress` runs from 0 to 1. */
export function FallingLeaf({ progress }: { progress: Animated.Value }) {
  const translateX = progress.interpolate({ inputRange: [0, 0.6, 1], outputRange: [-20, 12, 0] });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-96, 0] });
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['-50deg', '0deg'] });
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.5, 1] });

  return (
    <Container>
      <Animated.View
        style={[StyleSheet.absoluteFill, { opacity: progress, transform: [{ scale }] }]}>
        <Circle />
      </Animated.View>
      <Animated.View
        style={{ opacity: progress, transform: [{ translateX }, { translateY }, { rotate }] }}>
        <Icon name='leaf-outline' size={48} color='primary' />
      </Animated.View>
    </Container>
  );
}

const Container = styled.View`
  align-self: center;
  align-items: center;
  justify-content: center;
  width: ${CIRCLE_SIZE}px;
  height: ${CIRCLE_SIZE}px;
`;

const Circle = styled.View`
  flex: 1;
  border-radius: ${CIRCLE_SIZE / 2}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;
