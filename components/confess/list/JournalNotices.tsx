import { Banner } from '@/components/_common/Banner';
import { BackupOffer } from '@/components/account/BackupOffer';
import { ExaminationPrompt } from '@/components/examination/ExaminationPrompt';
import { KeptSteps } from '@/components/followThrough/KeptSteps';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useHasOpenEntries } from '@/hooks/useEntries';
import { DraftCard } from './DraftCard';

/** What stands above the entries. Each part renders nothing when it has nothing to show. */
export function JournalNotices() {
  const isOnline = useIsOnline();
  const hasOpenEntries = useHasOpenEntries();
  return (
    <>
      {!isOnline && (
        <Banner icon='cloud-offline-outline' message='You’re offline. Your journal still works.' />
      )}
      <KeptSteps />
      <DraftCard />
      <BackupOffer />
      {hasOpenEntries && <ExaminationPrompt />}
    </>
  );
}
