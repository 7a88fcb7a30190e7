import { Banner } from '@/components/_common/Banner';
import { shouldOfferHelp } from '@/core/peace/lowMood';
import { useRecentMoods } from '@/hooks/useCheckIns';
import { useSetStoredValue, useStoredValue } from '@/hooks/useStoredValue';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';
import { LOW_MOOD_DISMISSAL_DATE } from '@/services/peace/storedValues';

export function LowMoodOffer({ today }: { today: string }) {
  const { data: recentMoods } = useRecentMoods(today);
  const { data: dismissalDate = null, isPending } = useStoredValue(LOW_MOOD_DISMISSAL_DATE);
  const setDismissalDate = useSetStoredValue(LOW_MOOD_DISMISSAL_DATE);
  const openSupportSheet = useOpenSupportSheet();

  if (!recentMoods || isPending) return null;
  if (!shouldOfferHelp(recentMoods.days, today, dismissalDate)) return null;

  return (
    <Banner
      role='status'
      tone='primary'
      icon='heart-outline'
      message='Several days have felt heavy lately. You don’t have to carry that alone, and there are people ready to listen.'
      actions={[
        { label: 'Talk to someone', onPress: () => openSupportSheet('requested') },
        { label: 'Not now', onPress: () => setDismissalDate.mutateAsync(today) },
      ]}
    />
  );
}
