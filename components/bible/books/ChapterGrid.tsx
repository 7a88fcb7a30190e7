import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { Touchable } from '@/components/_common/Touchable';
import type { ColorName } from '@/context/theme/tokens';
import { getBook, type BookId } from '@/core/bible/books';
import type { ChapterReference } from '@/core/bible/chapters';
import { formatReference } from '@/core/bible/reference';

const MAX_COLUMN_COUNT = 5;
const MIN_CELL_WIDTH = 52;

type ChapterGridProps = {
  bookId: BookId;
  currentChapter?: number;
  tileColor: 'card' | 'background';
  onSelect: (chapter: ChapterReference) => void;
};

export function ChapterGrid({ bookId, currentChapter, tileColor, onSelect }: ChapterGridProps) {
  const { spacing } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const fittingCellCount = Math.floor((width - 2 * spacing.screen) / (MIN_CELL_WIDTH * fontScale));
  const columnCount = Math.min(fittingCellCount, MAX_COLUMN_COUNT);
  const chapters = Array.from({ length: getBook(bookId).chapterCount }, (_, index) => index + 1);

  return (
    <Grid $wrap>
      {chapters.map((chapter) => (
        <Cell key={chapter} style={{ width: `${Math.floor(100 / columnCount)}%` }}>
          <Tile
            label={formatReference({ bookId, chapter })}
            $color={chapter === currentChapter ? 'primary' : tileColor}
            onPress={() => onSelect({ bookId, chapter })}>
            <Text variant='bodyStrong' color={chapter === currentChapter ? 'onPrimary' : 'text'}>
              {chapter}
            </Text>
          </Tile>
        </Cell>
      ))}
    </Grid>
  );
}

const Grid = styled(Row)`
  margin: 0 -4px;
`;

const Cell = styled.View`
  padding: 4px;
`;

const Tile = styled(Touchable)<{ $color: ColorName }>`
  align-items: center;
  padding: 15px 0;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
