import styled from 'styled-components/native';
import { Column } from '@/components/_common/layout';
import { TextButton } from '@/components/_common/TextButton';
import { useMergeIntoJournal } from '@/hooks/useRestore';
import { useRestoreFlow } from './_hooks/useRestoreFlow';
import { RestoreSheets } from './RestoreSheets';

export function WelcomeRestoreButton() {
  const restoreFlow = useRestoreFlow(useMergeIntoJournal());
  return (
    <Container $align='center'>
      <TextButton label='Restore from a file' onPress={restoreFlow.pickFile} />
      <RestoreSheets flow={restoreFlow} destination='newJournal' />
    </Container>
  );
}

// The negative margins absorb the touch target's extra height.
const Container = styled(Column)`
  margin: -8px 0 -12px;
`;
