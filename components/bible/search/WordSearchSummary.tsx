import { EmptyState } from '@/components/_common/EmptyState';
import { RowGroup } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { Text } from '@/components/_common/Text';
import { getBook, type BookId } from '@/core/bible/books';
import { formatQuantity } from '@/core/text/count';
import type { SearchPage } from '@/services/bible/search/searchBible';
import { useBibleNavigation } from '../_hooks/useBibleNavigation';

type WordSearchSummaryProps = { bookId: BookId | null; page: SearchPage };

export function WordSearchSummary({ bookId, page: { totalCount } }: WordSearchSummaryProps) {
  const { openBook } = useBibleNavigation();
  const book = bookId && getBook(bookId);

  return (
    <>
      {book && (
        <RowGroup>
          <SettingRow
            title={`Open ${book.name}`}
            subtitle={formatQuantity(book.chapterCount, 'chapter')}
            icon='book-outline'
            onPress={() => openBook(book.id)}
          />
        </RowGroup>
      )}
      {totalCount > 0 && (
        <Text aria-live='polite' variant='caption' color='secondary'>
          {formatQuantity(totalCount, 'verse')}
          {totalCount > 1 && ', best matches first'}
        </Text>
      )}
      {totalCount === 0 && !book && (
        <EmptyState
          icon='search-outline'
          title='No verses found'
          message='Try fewer or different words, or a reference such as John 3:16.'
        />
      )}
    </>
  );
}
