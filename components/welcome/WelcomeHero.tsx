import styled from 'styled-components/native';
import { AppMark } from '@/components/_common/AppMark';
import { Column } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';

export function WelcomeHero() {
  return (
    <Container $gap='xs' $align='center' $justify='center'>
      <AppMark />
      <Text role='heading' variant='display'>
        Hyssop
      </Text>
      <Text color='secondary' align='center'>
        A quiet place to lay it down.
      </Text>
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  padding: ${({ theme }) => theme.spacing.lg}px 0 ${({ theme }) => theme.spacing.sm}px;
`;
