import { Button } from '@/components/_common/Button';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { Card, Row } from '@/components/_common/layout';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { formatCount } from '@/core/text/count';
import { formatDate, formatTime } from '@/core/time/dates';
import type { JournalSnapshot } from '@/core/transfer/exportFormat';
import { describeError } from '@/services/describeError';
import { RESTORE_DESTINATIONS, type RestoreDestination } from './destinations';

type RestorePreviewSheetProps = {
  snapshot: JournalSnapshot;
  destination: RestoreDestination;
  error: Error | null;
  onConfirm: () => unknown;
  onClose: () => void;
};

export function RestorePreviewSheet(props: RestorePreviewSheetProps) {
  const { snapshot, destination, error, onConfirm, onClose } = props;
  const { effect, confirmLabel, confirmVariant } = RESTORE_DESTINATIONS[destination];
  const contents = listContents(snapshot);
  const footer = (
    <>
      <ErrorMessage message={error && `Nothing was restored. ${describeError(error)}`} />
      <Button label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
      <Button label='Cancel' variant='neutral' onPress={onClose} />
    </>
  );

  return (
    <Sheet title='Restore this file?' onClose={onClose} footer={footer}>
      <Text color='secondary'>{effect}</Text>
      <Card $background='muted' $gap='sm'>
        <Text variant='captionStrong'>
          Made on {formatDate(snapshot.exportedAt)} at {formatTime(snapshot.exportedAt)}
        </Text>
        {contents.length === 0 && <Text>It holds no writing.</Text>}
        {contents.map(({ label, count }) => (
          <Row key={label} accessible $gap='md' $justify='space-between'>
            <Text>{label}</Text>
            <Text variant='bodyStrong'>{formatCount(count)}</Text>
          </Row>
        ))}
      </Card>
    </Sheet>
  );
}

function listContents(snapshot: JournalSnapshot) {
  const readyReflections = snapshot.reflections.filter(({ status }) => status === 'ready');
  return [
    { label: 'Entries', count: snapshot.confessions.length },
    { label: 'Reflections', count: readyReflections.length },
    { label: 'Drafts', count: snapshot.drafts.length },
    { label: 'Kept steps', count: snapshot.keptSteps.length },
    { label: 'Examination answers', count: snapshot.examinationAnswers.length },
    { label: 'Check-ins', count: snapshot.checkIns.length },
    { label: 'Bible notes', count: snapshot.verseNotes.length },
    { label: 'Plan days', count: snapshot.planProgress.length },
  ].filter(({ count }) => count > 0);
}
