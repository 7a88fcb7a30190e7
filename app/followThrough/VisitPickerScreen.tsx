import { EmptyState } from '@/components/_common/EmptyState';
import { Screen } from '@/components/_common/Screen';
import { ScreenHeader } from '@/components/_common/ScreenHeader';
import { PendingScreen } from '@/components/followThrough/PendingScreen';
import { VisitPicker } from '@/components/followThrough/visit/VisitPicker';
import { useVisitCandidates } from '@/hooks/usePastoralVisit';

const TITLE = 'Bring to a pastor or priest';

export function VisitPickerScreen() {
  const candidates = useVisitCandidates();
  if (!candidates.data) return <PendingScreen title={TITLE} queries={[candidates]} />;

  if (candidates.data.entryIds.length === 0) {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <EmptyState
          icon='people-outline'
          title='No entries to bring'
          message='Write something new, or bring back an entry that you laid down. You can also go without a list.'
        />
      </Screen>
    );
  }
  return <VisitPicker title={TITLE} candidates={candidates.data} />;
}
