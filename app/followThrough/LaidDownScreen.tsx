import { EmptyState } from '@/components/_common/EmptyState';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { Text } from '@/components/_common/Text';
import { EntryList } from '@/components/confess/list/EntryList';
import { useHasLaidDownEntries } from '@/hooks/useLaidDownEntries';

export function LaidDownScreen() {
  const { data: hasEntries } = useHasLaidDownEntries();
  const introduction = hasEntries && (
    <Text color='secondary'>These rest here, out of the way. Open one to bring it back.</Text>
  );
  const emptyState = (
    <EmptyState
      icon='leaf-outline'
      title='Nothing laid down'
      message='When you are ready to stop carrying an entry, open it and choose “Lay it down”.'
    />
  );
  return (
    <Screen layout='fixed' header={<ScreenHeader title='Laid down' />}>
      <EntryList filter='laid_down' header={introduction} emptyState={emptyState} />
    </Screen>
  );
}
