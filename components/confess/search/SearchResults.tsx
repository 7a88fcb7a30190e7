import { memo, useMemo, useState } from 'react';
import { CardList } from '@/components/_common/CardList';
import { EmptyState } from '@/components/_common/EmptyState';
import { ErrorState } from '@/components/_common/ErrorState';
import { Column, Row } from '@/components/_common/layout';
import { SectionHeading } from '@/components/_common/SectionHeading';
import { SkeletonCards } from '@/components/_common/Skeleton';
import { Text } from '@/components/_common/Text';
import { TextButton } from '@/components/_common/TextButton';
import { formatCount, formatQuantity } from '@/core/text/count';
import { useArchiveSearch } from '@/hooks/useArchiveSearch';
import { useNow } from '@/hooks/useNow';
import { usePreference } from '@/hooks/usePreference';
import type { SearchResult } from '@/services/search/searchArchive';
import { SearchResultCard } from './SearchResultCard';

// Memoized, so that a keystroke updates the search box without waiting for the list.
export const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const { data, error, isPending, hasNextPage, fetchNextPage, refetch } = useArchiveSearch(query);
  const results = useMemo(() => data?.pages.flatMap((page) => page.results) ?? [], [data]);
  const [hidePreviews] = usePreference('hidePreviews');
  const [isRevealed, setIsRevealed] = useState(false);
  const now = useNow();
  const showsExcerpts = !hidePreviews || isRevealed;
  const hasMoreResults = Boolean(data?.pages[data.pages.length - 1]?.nextCursor);
  const errorState = error && (
    <ErrorState title='Your journal could not be searched' error={error} onRetry={refetch} />
  );

  function renderResult({ item, index }: { item: SearchResult; index: number }) {
    const startsPrefixGroup =
      item.matchKind === 'prefix' && results[index - 1]?.matchKind === 'word';
    return (
      <Column $gap='sm'>
        {startsPrefixGroup && <SectionHeading title='Partial matches' />}
        <SearchResultCard result={item} now={now} showsExcerpts={showsExcerpts} />
      </Column>
    );
  }

  const header = results.length > 0 && (
    <Row $gap='sm' $justify='space-between' $wrap>
      <Text role='status' aria-live='polite' variant='captionStrong' color='secondary'>
        {describeResultCount(results.length, hasMoreResults)}
      </Text>
      {hidePreviews && (
        <TextButton
          label={isRevealed ? 'Hide excerpts' : 'Show excerpts'}
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </Row>
  );

  return (
    <CardList
      scrollResetKey={query}
      data={results}
      keyExtractor={(result) => result.id}
      renderItem={renderResult}
      header={header}
      placeholder={isPending ? <SkeletonCards /> : (errorState ?? <NoResults />)}
      ListFooterComponent={errorState}
      onEndReachedThreshold={1}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
    />
  );
});

function NoResults() {
  return (
    <EmptyState
      icon='search-outline'
      tone='neutral'
      title='Nothing found'
      message='Try fewer words, or only the start of one.'
    />
  );
}

function describeResultCount(resultCount: number, hasMoreResults: boolean): string {
  if (hasMoreResults) return `More than ${formatCount(resultCount)} entries`;
  return formatQuantity(resultCount, 'entry', 'entries');
}
