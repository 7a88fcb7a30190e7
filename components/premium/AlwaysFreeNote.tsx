import styled from 'styled-components/native';
import { Text } from '@/components/_common/Text';
import { FREE_DAILY_REFLECTIONS } from '@/core/limits';

/** Takes the screen's spare height, which keeps whatever follows it at the bottom. */
export function AlwaysFreeNote() {
  return (
    <Container>
      <Text variant='caption' color='secondary' align='center'>
        {`Writing, crisis support, app lock, export and deletion are always free. So are ${FREE_DAILY_REFLECTIONS} reflections a day.`}
      </Text>
    </Container>
  );
}

const Container = styled.View`
  flex-grow: 1;
`;
