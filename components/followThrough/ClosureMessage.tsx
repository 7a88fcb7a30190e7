import { useEffect } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import styled from 'styled-components/native';
import { useAnimatedProgress } from '@/components/_common/_hooks/useAnimatedProgress';
import { Column } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { useServices } from '@/context/services';
import { FallingLeaf } from './FallingLeaf';
import { Verse } from './Verse';

// The wording and the verses speak of rest and care. None may make a claim about forgiveness.
const CONTENT = {
  laid_down: {
    title: 'Laid down',
    message: 'What you wrote is set aside and kept, should you ever want it.',
    reference: 'Matthew 11:28',
  },
  erased: {
    title: 'Erased',
    message: 'What you wrote is gone from this phone.',
    reference: 'Psalm 62:5',
  },
};

export type ClosureOutcome = keyof typeof CONTENT;

export function ClosureMessage({ outcome }: { outcome: ClosureOutcome }) {
  const { title, message, reference } = CONTENT[outcome];
  const { system } = useServices();
  const progress = useAnimatedProgress({ durationMs: 1800 });

  useEffect(() => {
    system.playLightHaptic();
    AccessibilityInfo.announceForAccessibility(title);
  }, [system, title]);

  return (
    <Container $gap='md' $justify='center'>
      <FallingLeaf progress={progress} />
      <Animated.View testID='closure-message' style={{ opacity: progress }}>
        <Column $gap='lg'>
          <Column $gap='sm'>
            <Text role='heading' variant='display' align='center'>
              {title}
            </Text>
            <Text color='secondary' align='center'>
              {message}
            </Text>
          </Column>
          <Verse reference={reference} />
        </Column>
      </Animated.View>
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  padding: ${({ theme }) => theme.spacing.xl}px 0;
`;
