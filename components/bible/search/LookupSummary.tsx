import { Button } from '@/components/_common/Button';
import { EmptyState } from '@/components/_common/EmptyState';
import type { LookupResult } from '@/services/bible/lookUpQuery';
import { MAX_QUERY_LENGTH, MAX_QUERY_WORDS } from '@/services/bible/queryLimits';
import { useBibleNavigation } from '../_hooks/useBibleNavigation';
import { PassageCard } from '../PassageCard';
import { WordSearchSummary } from './WordSearchSummary';

/** Renders every part of a lookup result except the list of matching verses. */
export function LookupSummary({ result }: { result: LookupResult }) {
  const { openPassage } = useBibleNavigation();

  switch (result.kind) {
    case 'passages':
      return result.passages.map((passage, index) => (
        <PassageCard key={index} {...passage} numberOfLines={6} onOpen={openPassage} />
      ));
    case 'words':
      return <WordSearchSummary bookId={result.bookId} page={result.page} />;
    case 'problem': {
      const { title, message, suggestion } = result.problem;
      return (
        <EmptyState icon='book-outline' title={title} message={message}>
          <Button
            label={`Open ${suggestion}`}
            variant='tinted'
            onPress={() => openPassage(suggestion)}
          />
        </EmptyState>
      );
    }
    case 'tooLong':
      return (
        <EmptyState
          icon='search-outline'
          title='That is too long to search for'
          message={`A search can hold ${MAX_QUERY_WORDS} words and ${MAX_QUERY_LENGTH} characters. Try a short phrase.`}
        />
      );
    case 'cancelled':
      return null;
  }
}
