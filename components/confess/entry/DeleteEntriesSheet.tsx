import { useState } from 'react';
import { ChoiceRow } from '@/components/_common/ChoiceRow';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { useDeleteEntries } from '@/hooks/useEntries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useWithdrawablePosts, useWithdrawPosts } from '@/hooks/useOwnPosts';

type DeleteEntriesSheetProps = {
  entryIds: string[];
  verb?: 'Delete' | 'Erase';
  onDeleted: () => void;
  onClose: () => void;
};

export function DeleteEntriesSheet(props: DeleteEntriesSheetProps) {
  const { entryIds, verb = 'Delete', onDeleted, onClose } = props;
  const deleteEntries = useDeleteEntries();
  const withdrawPosts = useWithdrawPosts();
  const isOnline = useIsOnline();
  const [isWithdrawChecked, setIsWithdrawChecked] = useState(true);
  const postIds = useWithdrawablePosts()
    .filter(({ confessionId }) => confessionId !== null && entryIds.includes(confessionId))
    .map(({ postId }) => postId);
  const shouldWithdraw = isWithdrawChecked && isOnline && postIds.length > 0;
  const isSingle = entryIds.length === 1;

  async function confirmDeletion() {
    // First, so that a failure leaves the entries in place and the user can choose again.
    if (shouldWithdraw) await withdrawPosts.mutateAsync(postIds);
    await deleteEntries.mutateAsync(entryIds);
    onDeleted();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={isSingle ? `${verb} this entry?` : `${verb} these ${entryIds.length} entries?`}
      message='What you wrote, and any reflection on it, is erased from this phone for good.'
      confirmLabel={isSingle ? `${verb} entry` : `${verb} entries`}
      onConfirm={confirmDeletion}
      onClose={onClose}>
      {postIds.length > 0 && (
        <ChoiceRow
          role='checkbox'
          label={`Also withdraw the shared ${postIds.length === 1 ? 'prayer' : 'prayers'}`}
          description={`${isOnline ? 'Otherwise' : 'You’re offline, but'} you can withdraw later, under Mine on the wall.`}
          isChecked={shouldWithdraw}
          disabled={!isOnline}
          onPress={() => setIsWithdrawChecked(!isWithdrawChecked)}
        />
      )}
    </ConfirmSheet>
  );
}
