import { Chip } from '@/components/_common/Chip';
import { Row } from '@/components/_common/layout';
import { TextButton } from '@/components/_common/TextButton';
import { showToast } from '@/components/_common/toast';
import { useKeepStep, useKeptStep } from '@/hooks/useKeptSteps';
import { isSensitiveEntry } from '@/services/followThrough/sensitiveEntry';
import type { EntryDetail } from '@/services/journal/entryStore';
import { StepActions } from './StepActions';

export function KeepStepButton({ entry, step }: { entry: EntryDetail; step: string }) {
  const source = { confessionId: entry.id, text: step };
  const { data: keptStep } = useKeptStep(source);
  const keepStep = useKeepStep();
  if (isSensitiveEntry(entry)) return null;

  if (keptStep?.status === 'open') {
    return (
      <StepActions
        stepId={keptStep.id}
        leading={<Chip label='Kept' icon='bookmark' tone='primary' />}
      />
    );
  }

  async function handleKeep() {
    await keepStep.mutateAsync(source);
    showToast('Kept on the Confess tab');
  }

  const isDone = keptStep?.status === 'done';
  return (
    <Row $gap='md'>
      {isDone && <Chip label='Done' icon='checkmark' tone='success' />}
      <TextButton
        label={isDone ? 'Keep it again' : 'Keep this step'}
        icon='bookmark-outline'
        onPress={handleKeep}
      />
    </Row>
  );
}
