import { Banner } from '@/components/_common/Banner';
import { Button } from '@/components/_common/Button';
import { IconBadge } from '@/components/_common/IconBadge';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { formatQuantity } from '@/core/text/count';
import type { RestoreResult } from '@/services/transfer/restoreSnapshot';
import { RESTORE_DESTINATIONS, type RestoreDestination } from './destinations';

type RestoreResultSheetProps = {
  result: RestoreResult;
  destination: RestoreDestination;
  onClose: () => void;
};

export function RestoreResultSheet({ result, destination, onClose }: RestoreResultSheetProps) {
  const { nextStep } = RESTORE_DESTINATIONS[destination];
  return (
    <Sheet
      title='Restore complete'
      badge={<IconBadge icon='checkmark' tone='success' size={56} />}
      onClose={onClose}
      footer={<Button label='Done' onPress={onClose} />}>
      <Text color='secondary'>{describeEntryCounts(result)}</Text>
      {result.appendedDraftCount > 0 && (
        <Banner
          tone='primary'
          icon='create-outline'
          message='Some writing differed between the file and this phone. Both versions are kept: the other one is at the end of your draft.'
        />
      )}
      {nextStep && <Text color='secondary'>{nextStep}</Text>}
    </Sheet>
  );
}

function describeEntryCounts({ addedEntryCount, updatedEntryCount }: RestoreResult): string {
  const sentences = [
    addedEntryCount > 0 && `${formatEntryCount(addedEntryCount)} added.`,
    updatedEntryCount > 0 && `${formatEntryCount(updatedEntryCount)} brought up to date.`,
  ].filter(Boolean);
  return sentences.join(' ') || 'There were no new entries to add.';
}

function formatEntryCount(count: number): string {
  return formatQuantity(count, 'entry', 'entries');
}
