import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Row } from '@/components/_common/layout';
import { TextButton } from '@/components/_common/TextButton';
import { showToast } from '@/components/_common/toast';
import { useSetStepStatus } from '@/hooks/useKeptSteps';

const CONFIRMATIONS = { done: 'Marked as done', dismissed: 'You have let that step go' };

export function StepActions({ stepId, leading }: { stepId: string; leading?: ReactNode }) {
  const setStepStatus = useSetStepStatus();

  async function closeStep(status: keyof typeof CONFIRMATIONS) {
    await setStepStatus.mutateAsync({ id: stepId, status });
    showToast(CONFIRMATIONS[status]);
  }

  return (
    <Container $wrap>
      {leading}
      <TextButton label='Mark done' icon='checkmark' onPress={() => closeStep('done')} />
      <TextButton label='Let it go' color='secondary' onPress={() => closeStep('dismissed')} />
    </Container>
  );
}

const Container = styled(Row)`
  column-gap: ${({ theme }) => theme.spacing.screen}px;
`;
