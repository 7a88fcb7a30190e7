import { Screen } from '@/components/_common/Screen';
import { ConfessHeader } from '@/components/confess/list/ConfessHeader';
import { EmptyJournal } from '@/components/confess/list/EmptyJournal';
import { EntryList } from '@/components/confess/list/EntryList';
import { JournalNotices } from '@/components/confess/list/JournalNotices';
import { ArchiveSearch } from '@/components/confess/search/ArchiveSearch';

export function ConfessScreen() {
  return (
    <Screen hasTabBar layout='fixed' header={<ConfessHeader />}>
      <ArchiveSearch>
        <EntryList filter='open' header={<JournalNotices />} emptyState={<EmptyJournal />} />
      </ArchiveSearch>
    </Screen>
  );
}
