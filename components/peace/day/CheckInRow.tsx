import { Chip } from '@/components/_common/Chip';
import { IconButton } from '@/components/_common/IconButton';
import { Column, Fill, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { MOOD_LABELS, roundToRating } from '@/core/peace/ratings';
import { normalizeTags } from '@/core/peace/tags';
import { formatTime, toLocalDate } from '@/core/time/dates';
import type { CheckIn } from '@/services/database/schema/peace';
import { MoodBadge } from '../MoodBadge';

export function CheckInRow({ checkIn, onEdit }: { checkIn: CheckIn; onEdit: () => void }) {
  const moodLabel = MOOD_LABELS[roundToRating(checkIn.mood)];
  const details = listDetails(checkIn);
  const tags = normalizeTags(checkIn.tags);

  return (
    <Column $gap='sm'>
      <Row $gap='list'>
        <MoodBadge mood={checkIn.mood} size={40} />
        <Fill>
          <Text variant='bodyStrong'>{moodLabel}</Text>
          {details.length > 0 && (
            <Text variant='caption' color='secondary'>
              {details.join(' · ')}
            </Text>
          )}
        </Fill>
        <IconButton
          label={['Edit check-in', moodLabel, ...details].join(', ')}
          icon='create-outline'
          color='secondary'
          onPress={onEdit}
        />
      </Row>
      {checkIn.note ? <Text variant='serifSmall'>{checkIn.note}</Text> : null}
      {tags.length > 0 && (
        <Row $gap='sm' $wrap>
          {tags.map((tag) => (
            <Chip key={tag} label={tag} />
          ))}
        </Row>
      )}
    </Column>
  );
}

function listDetails({ at, localDate, calm }: CheckIn): string[] {
  const details = [];
  // After backdating or travel `at` can fall on another date, where its time would mislead.
  if (toLocalDate(at) === localDate) details.push(formatTime(at));
  if (calm !== null) details.push(`Calm ${calm}`);
  return details;
}
