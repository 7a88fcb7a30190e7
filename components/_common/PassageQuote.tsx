import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Card, Row } from './layout';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** Scripture with its canonical reference, which opens the reader. */
export function PassageQuote({ text, reference }: { text: string; reference: string }) {
  const navigation = useNavigation();
  return (
    <Container $background='primaryTint'>
      <Text variant='serifSmall'>{text}</Text>
      <Row>
        <TextButton
          label={reference}
          accessibilityHint='Opens the passage in the Bible'
          trailingIcon='chevron-forward'
          onPress={() => navigation.navigate('Reader', { reference })}
        />
      </Row>
    </Container>
  );
}

const Container = styled(Card)`
  padding-top: 14px;
  padding-bottom: 2px;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;
