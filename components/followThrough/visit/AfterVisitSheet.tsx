import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/_common/Button';
import { Column } from '@/components/_common/layout';
import { SettingRow } from '@/components/_common/SettingRow';
import { Sheet } from '@/components/_common/Sheet';
import { Text } from '@/components/_common/Text';
import { showErrorToast } from '@/components/_common/toast';
import { DeleteEntriesSheet } from '@/components/confess/entry/DeleteEntriesSheet';
import { useLayDownEntries } from '@/hooks/useLaidDownEntries';
import { useRecordVisit } from '@/hooks/usePastoralVisit';
import type { ClosureOutcome } from '../ClosureMessage';

const SINGULAR_LABELS = {
  layDown: 'Lay it down',
  erase: 'Erase it',
  keep: 'Leave it in my journal',
};
const PLURAL_LABELS = {
  layDown: 'Lay them all down',
  erase: 'Erase them',
  keep: 'Leave them in my journal',
};

type AfterVisitSheetProps = { entryIds: string[]; onClose: () => void };

export function AfterVisitSheet({ entryIds, onClose }: AfterVisitSheetProps) {
  const navigation = useNavigation();
  const layDownEntries = useLayDownEntries();
  const recordVisit = useRecordVisit();
  const [isErasing, setIsErasing] = useState(false);
  const labels = entryIds.length === 1 ? SINGULAR_LABELS : PLURAL_LABELS;

  function finishVisit(outcome: ClosureOutcome | 'unchanged') {
    // The entries are already updated, so a failure to store the date is reported without blocking.
    recordVisit.mutateAsync().catch(showErrorToast);
    onClose();
    navigation.dispatch(StackActions.popToTop());
    if (outcome !== 'unchanged') navigation.navigate('Closure', { outcome });
  }

  async function handleLayDown() {
    await layDownEntries.mutateAsync(entryIds);
    finishVisit('laid_down');
  }

  if (isErasing) {
    return (
      <DeleteEntriesSheet
        verb='Erase'
        entryIds={entryIds}
        onDeleted={() => finishVisit('erased')}
        onClose={() => setIsErasing(false)}
      />
    );
  }

  return (
    <Sheet
      title='Now that it is said'
      footer={<Button label='Not yet' variant='neutral' onPress={onClose} />}
      onClose={onClose}>
      <Text color='secondary'>
        Hyssop will remember only today’s date, so that your next list can start from here.
      </Text>
      <Column>
        <SettingRow icon='leaf-outline' title={labels.layDown} onPress={handleLayDown} />
        <SettingRow
          icon='trash-outline'
          tone='danger'
          title={labels.erase}
          onPress={() => setIsErasing(true)}
        />
        <SettingRow
          icon='journal-outline'
          tone='neutral'
          title={labels.keep}
          onPress={() => finishVisit('unchanged')}
        />
      </Column>
    </Sheet>
  );
}
