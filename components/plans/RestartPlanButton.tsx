import { useState } from 'react';
import { Button } from '@/components/_common/Button';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { useResetPlan } from '@/hooks/usePlans';

export function RestartPlanButton({ planId }: { planId: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const resetPlan = useResetPlan();

  return (
    <>
      <Button
        label='Start again'
        variant='neutral'
        icon='refresh'
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title='Start this plan again?'
          message='Every day goes back to not done. Anything you wrote stays in your journal.'
          confirmLabel='Start from day 1'
          onConfirm={() => resetPlan.mutateAsync(planId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
