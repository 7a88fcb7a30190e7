import { useMemo, type ReactNode } from 'react';
import { CardList } from '@/components/_common/CardList';
import { ErrorState } from '@/components/_common/ErrorState';
import { Column } from '@/components/_common/layout';
import { SectionHeading } from '@/components/_common/SectionHeading';
import { SkeletonCards } from '@/components/_common/Skeleton';
import { formatMonth } from '@/core/time/dates';
import { useEntryList } from '@/hooks/useEntries';
import { useNow } from '@/hooks/useNow';
import type { EntryFilter, EntrySummary } from '@/services/journal/entryList';
import { EntryCard } from './EntryCard';

type EntryListProps = { filter: EntryFilter; header?: ReactNode; emptyState: ReactNode };

export function EntryList({ filter, header, emptyState }: EntryListProps) {
  const { data, error, isPending, hasNextPage, fetchNextPage, refetch } = useEntryList(filter);
  const entries = useMemo(() => data?.pages.flatMap((page) => page.entries) ?? [], [data]);
  const now = useNow();
  const errorState = error && (
    <ErrorState title='Your entries could not be read' error={error} onRetry={refetch} />
  );

  function renderEntry({ item, index }: { item: EntrySummary; index: number }) {
    const previousEntry = entries[index - 1];
    const month = formatMonth(item.createdAt, now);
    const startsMonth = !previousEntry || formatMonth(previousEntry.createdAt, now) !== month;
    return (
      <Column $gap='sm'>
        {startsMonth && <SectionHeading title={month} />}
        <EntryCard {...item} now={now} />
      </Column>
    );
  }

  return (
    <CardList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      header={header}
      placeholder={isPending ? <SkeletonCards /> : (errorState ?? emptyState)}
      ListFooterComponent={errorState}
      onEndReachedThreshold={2}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
    />
  );
}
