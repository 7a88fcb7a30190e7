import { memo, useMemo } from 'react';
import { CardList } from '@/components/_common/CardList';
import { Column } from '@/components/_common/layout';
import { QueryFallback } from '@/components/_common/QueryFallback';
import { SectionHeading } from '@/components/_common/SectionHeading';
import { formatReference } from '@/core/bible/reference';
import { useBibleLookup } from '@/hooks/useBible';
import type { SearchMatch } from '@/services/bible/search/searchBible';
import { useBibleNavigation } from '../_hooks/useBibleNavigation';
import { PassageCard } from '../PassageCard';
import { LookupSummary } from './LookupSummary';

export const LookupResults = memo(function LookupResults({ query }: { query: string }) {
  const { openPassage } = useBibleNavigation();
  const lookup = useBibleLookup(query);
  const pages = lookup.data?.pages;
  const result = pages?.[0];
  const matches = useMemo(
    () => pages?.flatMap((entry) => (entry.kind === 'words' ? entry.page.matches : [])) ?? [],
    [pages]
  );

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
      // The key resets the scroll offset when the results of another query arrive.
      key={result?.kind === 'words' ? result.query : null}
      data={matches}
      keyExtractor={(match) => formatReference(match.reference)}
      renderItem={renderMatch}
      header={result && <LookupSummary result={result} />}
      placeholder={!result && <QueryFallback query={lookup} errorTitle='The search did not work' />}
      onEndReachedThreshold={2}
      onEndReached={() => lookup.hasNextPage && lookup.fetchNextPage({ cancelRefetch: false })}
    />
  );
});
