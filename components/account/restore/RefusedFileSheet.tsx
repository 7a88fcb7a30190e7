import { Button } from '@/components/_common/Button';
import { IconBadge } from '@/components/_common/IconBadge';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { describeTransferError } from '@/services/transfer/describeTransferError';

type RefusedFileSheetProps = { error: Error; onPickFile: () => unknown; onClose: () => void };

export function RefusedFileSheet({ error, onPickFile, onClose }: RefusedFileSheetProps) {
  return (
    <Sheet
      title='This file cannot be restored'
      badge={<IconBadge icon='alert-circle-outline' tone='warning' size={56} />}
      onClose={onClose}
      footer={
        <>
          <Button label='Choose another file' onPress={onPickFile} />
          <Button label='Close' variant='neutral' onPress={onClose} />
        </>
      }>
      <Text role='alert' color='secondary'>
        {describeTransferError(error)} Nothing on this phone has changed.
      </Text>
    </Sheet>
  );
}
