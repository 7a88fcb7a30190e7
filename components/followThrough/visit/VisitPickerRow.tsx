import { Icon } from '@/components/_common/Icon';
import { Fill, Row } from '@/components/_common/layout';
import { Text } from '@/components/_common/Text';
import { TouchableCard } from '@/components/_common/TouchableCard';
import { formatDayAndTime } from '@/core/time/dates';
import { usePreference } from '@/hooks/usePreference';
import type { EntrySummary } from '@/services/journal/entryList';

type VisitPickerRowProps = { entry: EntrySummary; isChecked: boolean; onToggle: () => void };

export function VisitPickerRow({ entry, isChecked, onToggle }: VisitPickerRowProps) {
  const [hidePreviews] = usePreference('hidePreviews');
  const date = formatDayAndTime(entry.createdAt);

  return (
    <TouchableCard
      role='checkbox'
      label={hidePreviews ? date : `${date}, ${entry.firstLine}`}
      aria-checked={isChecked}
      onPress={onToggle}>
      <Row $gap='list'>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isChecked ? 'primary' : 'secondary'}
        />
        {hidePreviews ? (
          <Text>{date}</Text>
        ) : (
          <Fill>
            <Text variant='caption' color='secondary'>
              {date}
            </Text>
            <Text variant='serifSmall' numberOfLines={2}>
              {entry.firstLine}
            </Text>
          </Fill>
        )}
      </Row>
    </TouchableCard>
  );
}
