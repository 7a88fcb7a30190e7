import { Button } from '@/components/_common/Button';
import { showToast } from '@/components/_common/toast';
import { useGoBack } from '@/hooks/useGoBack';
import { useSetDayDone } from '@/hooks/usePlans';

type DayDoneButtonProps = { planId: string; day: number; isDone: boolean };

export function DayDoneButton({ planId, day, isDone }: DayDoneButtonProps) {
  const goBack = useGoBack();
  const setDayDone = useSetDayDone();

  async function markDone() {
    await setDayDone.mutateAsync({ planId, day, isDone: true });
    goBack();
    showToast(`Day ${day} done`);
  }

  if (!isDone) return <Button label='Mark as done' icon='checkmark' onPress={markDone} />;
  return (
    <Button
      label='Mark as not done'
      variant='neutral'
      onPress={() => setDayDone.mutateAsync({ planId, day, isDone: false })}
    />
  );
}
