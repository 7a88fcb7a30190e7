import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Row } from '@/components/_common/layout';
import { TextButton } from '@/components/_common/TextButton';

/** Children precede the legal links. */
export function PaywallLinks({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  return (
    <Container $justify='center' $wrap>
      {children}
      <TextButton label='Terms' color='secondary' onPress={() => navigation.navigate('Terms')} />
      <TextButton
        label='Privacy'
        color='secondary'
        onPress={() => navigation.navigate('Privacy')}
      />
    </Container>
  );
}

// The negative margins absorb the touch targets' extra height.
const Container = styled(Row)`
  column-gap: ${({ theme }) => theme.spacing.screen}px;
  margin: -12px 0;
`;
