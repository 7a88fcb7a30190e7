import { Fragment, useState } from 'react';
import styled from 'styled-components/native';
import { Column, Divider, RowGroup } from '@/components/_common/layout';
import { SegmentedControl } from '@/components/_common/SegmentedControl';
import { Text } from '@/components/_common/Text';
import { Touchable } from '@/components/_common/Touchable';
import { BOOKS, type BookId, type Testament } from '@/core/bible/books';
import { formatQuantity } from '@/core/text/count';

const TESTAMENTS = [
  { value: 'old', label: 'Old Testament' },
  { value: 'new', label: 'New Testament' },
] as const;

type BookListProps = { initialTestament?: Testament; onSelect: (bookId: BookId) => void };

export function BookList({ initialTestament = 'old', onSelect }: BookListProps) {
  const [testament, setTestament] = useState(initialTestament);
  const books = BOOKS.filter((book) => book.testament === testament);

  return (
    <Column $gap='list'>
      <SegmentedControl
        label='Testament'
        options={TESTAMENTS}
        value={testament}
        onChange={setTestament}
      />
      <RowGroup>
        {books.map(({ id, name, chapterCount }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <BookRow label={name} onPress={() => onSelect(id)}>
              <Text>{name}</Text>
              <Text variant='caption' color='secondary'>
                {formatQuantity(chapterCount, 'chapter')}
              </Text>
            </BookRow>
          </Fragment>
        ))}
      </RowGroup>
    </Column>
  );
}

const BookRow = styled(Touchable)`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => theme.spacing.list}px 0;
`;
