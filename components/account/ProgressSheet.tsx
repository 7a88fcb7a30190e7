import { Button } from '@/components/_common/Button';
import { ProgressBar } from '@/components/_common/ProgressBar';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';

type ProgressSheetProps = {
  title: string;
  fraction: number;
  /** Without it, the sheet cannot be dismissed. */
  onCancel?: () => void;
};

export function ProgressSheet({ title, fraction, onCancel }: ProgressSheetProps) {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={onCancel && <Button label='Cancel' variant='neutral' onPress={onCancel} />}>
      <ProgressBar label={title} fraction={fraction} />
      <Text color='secondary'>Keep Hyssop open until this is done.</Text>
    </Sheet>
  );
}
