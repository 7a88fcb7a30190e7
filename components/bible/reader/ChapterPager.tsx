import styled from 'styled-components/native';
import { Fill, Row } from '@/components/_common/layout';
import { MAX_BAR_FONT_SCALE } from '@/components/_common/Text';
import { TextButton } from '@/components/_common/TextButton';
import { getNextChapter, getPreviousChapter, type ChapterReference } from '@/core/bible/chapters';
import { formatReference } from '@/core/bible/reference';

type ChapterPagerProps = {
  current: ChapterReference;
  onSelect: (chapter: ChapterReference) => void;
};

export function ChapterPager({ current, onSelect }: ChapterPagerProps) {
  const previous = getPreviousChapter(current);
  const next = getNextChapter(current);

  function formatLabel(target: ChapterReference): string {
    const needsBookName = target.bookId !== current.bookId || target.bookId === 'Ps';
    return needsBookName ? formatReference(target) : `Chapter ${target.chapter}`;
  }

  return (
    <Bar $gap='sm'>
      <Fill $align='flex-start'>
        {previous && (
          <TextButton
            label={formatLabel(previous)}
            aria-label={`Previous chapter, ${formatReference(previous)}`}
            icon='chevron-back'
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            isRepeatable
            onPress={() => onSelect(previous)}
          />
        )}
      </Fill>
      <Fill $align='flex-end'>
        {next && (
          <TextButton
            label={formatLabel(next)}
            aria-label={`Next chapter, ${formatReference(next)}`}
            icon='chevron-forward'
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={{ flexDirection: 'row-reverse' }}
            isRepeatable
            onPress={() => onSelect(next)}
          />
        )}
      </Fill>
    </Bar>
  );
}

const Bar = styled(Row)`
  padding: 2px ${({ theme }) => theme.spacing.md}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
`;
