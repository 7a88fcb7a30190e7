import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ChipProps } from '@/components/_common/Chip';
import { formatDayAndTime } from '@/core/time/dates';
import type { EntrySummary } from '@/services/journal/entryList';
import { PreviewCard } from './PreviewCard';

type EntryCardProps = EntrySummary & { now: number };

// Takes the summary's fields as props, because a refetch can replace an unchanged summary object.
export const EntryCard = memo(function EntryCard({ now, ...entry }: EntryCardProps) {
  const navigation = useNavigation();
  return (
    <PreviewCard
      testID='entry-card'
      caption={formatDayAndTime(entry.createdAt, now)}
      firstLine={entry.firstLine}
      chips={listChips(entry)}
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
    />
  );
});

function listChips(entry: EntrySummary): ChipProps[] {
  const chips: ChipProps[] = [];
  if (entry.hasReflection) chips.push({ label: 'Reflection', icon: 'sparkles', tone: 'primary' });
  if (entry.hasFailedRequest)
    chips.push({ label: 'Not sent', icon: 'cloud-offline', tone: 'warning' });
  if (entry.prayedCount !== null) {
    const label = entry.prayedCount > 0 ? `Shared · ${entry.prayedCount} prayed` : 'Shared';
    chips.push({ label, icon: 'people', tone: 'success' });
  }
  if (entry.source === 'voice') chips.push({ label: 'Dictated', icon: 'mic' });
  if (entry.hasDraft) chips.push({ label: 'Unsaved edit', icon: 'pencil', tone: 'warning' });
  return chips;
}
