import { memo } from 'react';
import { CardList } from '@/components/_common/CardList';
import { Column } from '@/components/_common/layout';
import { QueryFallback } from '@/components/_common/QueryFallback';
import { ScreenPadding } from '@/components/_common/Screen';
import { SectionHeading } from '@/components/_common/SectionHeading';
import { formatReference } from '@/core/bible/reference';
import { useBibleLookup } from '@/hooks/useBible';
import type { LookupResult } from '@/services/bible/lookUpQuery';
import type { SearchMatch } from '@/services/bible/search/searchBible';
import { useBibleNavigation } from '../_hooks/useBibleNavigation';
import { PassageCard } from '../PassageCard';
import { LookupSummary } from './LookupSummary';

/** During a slow lookup, such as the first, a skeleton displaces the previous query's results. */
export function LookupResults({ query }: { query: string }) {
  const lookup = useBibleLookup(query);
  return (
    <>
      {(!lookup.data || lookup.isPlaceholderData) && (
        <ScreenPadding>
          <QueryFallback query={lookup} errorTitle='The search did not work' cardCount={6} />
        </ScreenPadding>
      )}
      {lookup.data && <ResultList pages={lookup.data.pages} fetchNextPage={lookup.fetchNextPage} />}
    </>
  );
}

type ResultListProps = {
  pages: LookupResult[];
  fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
};

// Memoized: the previous query's results stay on screen, unchanged, while the next ones load.
const ResultList = memo(function ResultList({ pages, fetchNextPage }: ResultListProps) {
  const { openPassage } = useBibleNavigation();
  const [result] = pages;
  const wordResults = pages.filter((page) => page.kind === 'words');
  const matches = wordResults.flatMap(({ page }) => page.matches);
  const hasNextPage = Boolean(wordResults.at(-1)?.page.nextOffset);

  function renderMatch({ item, index }: { item: SearchMatch; index: number }) {
    const isFirstNearMiss = !item.hasAllWords && (matches[index - 1]?.hasAllWords ?? true);
    return (
      <Column $gap='sm'>
        {isFirstNearMiss && <SectionHeading title='With most of these words' />}
        <PassageCard
          reference={formatReference(item.reference)}
          text={item.text}
          highlights={item.highlights}
          onOpen={openPassage}
        />
      </Column>
    );
  }

  return (
    <CardList
      scrollResetKey={wordResults[0]?.query}
      data={matches}
      renderItem={renderMatch}
      header={result && <LookupSummary result={result} />}
      onEndReachedThreshold={2}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
    />
  );
});
