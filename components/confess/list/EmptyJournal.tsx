import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Button } from '@/components/_common/Button';
import { EmptyState } from '@/components/_common/EmptyState';
import { ErrorState } from '@/components/_common/ErrorState';
import { SkeletonCards } from '@/components/_common/Skeleton';
import { TextButton } from '@/components/_common/TextButton';
import { ExaminationPrompt } from '@/components/examination/ExaminationPrompt';
import { useHasLaidDownEntries } from '@/hooks/useLaidDownEntries';

const NEWCOMER_CONTENT = {
  icon: 'create-outline',
  title: 'Nothing written yet',
  message: 'Write what weighs on you. It stays on this phone unless you ask for guidance.',
} as const;

const ALL_LAID_DOWN_CONTENT = {
  icon: 'leaf-outline',
  title: 'Everything is laid down',
  message: 'Nothing is waiting for you here. Write again whenever you need to.',
} as const;

export function EmptyJournal() {
  const navigation = useNavigation();
  const { data: hasLaidDownEntries, error, isPending, refetch } = useHasLaidDownEntries();
  if (isPending) return <SkeletonCards />;
  if (error) {
    return <ErrorState title='Your entries could not be read' error={error} onRetry={refetch} />;
  }

  return (
    <>
      <EmptyState {...(hasLaidDownEntries ? ALL_LAID_DOWN_CONTENT : NEWCOMER_CONTENT)}>
        <NewButton label='New' icon='add' onPress={() => navigation.navigate('Editor')} />
        {hasLaidDownEntries && (
          <TextButton
            label='See what you laid down'
            onPress={() => navigation.navigate('LaidDown')}
          />
        )}
      </EmptyState>
      <ExaminationPrompt />
    </>
  );
}

const NewButton = styled(Button)`
  min-width: 128px;
`;
