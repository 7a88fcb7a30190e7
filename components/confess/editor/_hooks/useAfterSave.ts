import { StackActions, useNavigation } from '@react-navigation/native';
import { showToast } from '@/components/_common/toast';
import { useGoBack } from '@/hooks/useGoBack';
import { useRequestReflection } from '@/hooks/useReflections';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';
import type { Entry } from '@/services/database/schema/journal';
import type { EntryDetail } from '@/services/journal/entryStore';

/** What follows each of the editor's two buttons. `previousEntry` is the state before the save. */
export function useAfterSave(entryId: string, previousEntry: EntryDetail | null) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const openSupportSheet = useOpenSupportSheet();
  const requestReflection = useRequestReflection(entryId);

  function closeEditor(entry: Entry) {
    goBack();
    if (entry.crisisFlag) openSupportSheet('offer');
    else showToast('Saved');
  }

  function askForGuidance(entry: Entry) {
    const reflection = previousEntry?.text === entry.text ? previousEntry.reflection : null;
    if (reflection?.status === 'ready' && !reflection.isOutdated) {
      showToast('Nothing has changed, so here is your reflection.');
    } else {
      requestReflection.mutate({ entry });
    }

    if (previousEntry) goBack();
    else if (navigation.isFocused())
      navigation.dispatch(StackActions.replace('Entry', { entryId }));
  }

  return { closeEditor, askForGuidance };
}
