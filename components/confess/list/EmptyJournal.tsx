import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Button } from '@/components/_common/Button';
import { EmptyState } from '@/components/_common/EmptyState';
import { ExaminationPrompt } from '@/components/examination/ExaminationPrompt';

export function EmptyJournal() {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon='create-outline'
        title='Nothing written yet'
        message='Write what weighs on you. It stays on this phone unless you ask for guidance.'>
        <NewButton label='New' icon='add' onPress={() => navigation.navigate('Editor')} />
      </EmptyState>
      <ExaminationPrompt />
    </>
  );
}

const NewButton = styled(Button)`
  min-width: 128px;
`;
