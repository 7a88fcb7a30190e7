import { useState } from 'react';
import { Text } from '@/components/_common/Text';
import { TextButton } from '@/components/_common/TextButton';
import type { TagSummary } from '@/core/peace/insights';
import { TitledCard } from '../TitledCard';
import { MoodBar } from './MoodBar';
import { formatSummaryCaption } from './summaryText';

const INITIAL_TAG_COUNT = 6;
const TAG_PAGE_SIZE = 20;

export function TagCard({ tags }: { tags: TagSummary[] }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_TAG_COUNT);
  return (
    <TitledCard title='By tag' caption='Average mood'>
      {tags.length === 0 && (
        <Text variant='caption' color='secondary'>
          Add tags to your check-ins to see them here.
        </Text>
      )}
      {tags.slice(0, visibleCount).map((summary) => (
        <MoodBar
          key={summary.tag}
          label={summary.tag}
          meanMood={summary.meanMood}
          caption={formatSummaryCaption(summary)}
        />
      ))}
      {tags.length > visibleCount && (
        <TextButton
          label='Show more tags'
          trailingIcon='chevron-down'
          onPress={() => setVisibleCount(visibleCount + TAG_PAGE_SIZE)}
        />
      )}
    </TitledCard>
  );
}
