import styled from 'styled-components/native';
import { CardList } from '@/components/_common/CardList';
import { ErrorState } from '@/components/_common/ErrorState';
import { Column, Divider } from '@/components/_common/layout';
import { SkeletonCards } from '@/components/_common/Skeleton';
import { Text } from '@/components/_common/Text';
import { formatDay } from '@/core/time/dates';
import { useVisitEntries } from '@/hooks/usePastoralVisit';
import type { VisitEntry } from '@/services/followThrough/visitStore';

export function LargePrintList({ entryIds }: { entryIds: string[] }) {
  const { data: entries, error, hasNextPage, fetchNextPage, refetch } = useVisitEntries(entryIds);
  const errorState = error && (
    <ErrorState title='Your list could not be read' error={error} onRetry={refetch} />
  );

  return (
    <CardList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <LargePrintEntry entry={item} />}
      placeholder={errorState ?? <SkeletonCards />}
      ListFooterComponent={errorState}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
    />
  );
}

function LargePrintEntry({ entry }: { entry: VisitEntry }) {
  return (
    <Column $gap='list'>
      <Divider />
      <Text variant='bodyStrong' color='secondary'>
        {formatDay(entry.createdAt)}
      </Text>
      <LargeText testID='large-print-entry' variant='serif'>
        {entry.text.trim()}
      </LargeText>
    </Column>
  );
}

const LargeText = styled(Text)`
  padding-bottom: ${({ theme }) => theme.spacing.sm}px;
  font-size: 26px;
  line-height: 38px;
`;
