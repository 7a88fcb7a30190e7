import { EmptyState } from '@/components/_common/EmptyState';
import { ErrorState } from '@/components/_common/ErrorState';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { SkeletonCards } from '@/components/_common/Skeleton';
import { EntryHeader } from '@/components/confess/entry/EntryHeader';
import { EntryText } from '@/components/confess/entry/EntryText';
import { UnsavedEditNotice } from '@/components/confess/entry/UnsavedEditNotice';
import { GuidanceSection } from '@/components/confess/reflection/GuidanceSection';
import { LayDownSection } from '@/components/followThrough/LayDownSection';
import { RepeatNotice } from '@/components/followThrough/RepeatNotice';
import { EntryPrayerAction } from '@/components/wall/EntryPrayerAction';
import { useEntry } from '@/hooks/useEntries';
import type { ScreenProps } from '../navigation/routes';

export function EntryScreen({ route }: ScreenProps<'Entry'>) {
  const { data: entry, error, isPending, refetch } = useEntry(route.params.entryId);

  if (!entry) {
    return (
      <Screen header={<ScreenHeader title='Entry' />}>
        {isPending && <SkeletonCards cardCount={2} />}
        {error && <ErrorState title='This entry could not open' error={error} onRetry={refetch} />}
        {entry === null && (
          <EmptyState
            icon='document-outline'
            title='This entry is gone'
            message='It was deleted from this phone.'
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={<EntryHeader entry={entry} />} footer={<EntryPrayerAction entry={entry} />}>
      <UnsavedEditNotice entryId={entry.id} />
      <EntryText text={entry.text} isCollapsible={entry.reflection !== null} />
      <RepeatNotice entry={entry} />
      <GuidanceSection entry={entry} />
      <LayDownSection entry={entry} />
    </Screen>
  );
}
