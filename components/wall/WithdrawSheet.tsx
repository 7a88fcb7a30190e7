import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { showToast } from '@/components/_common/toast';
import { useWithdrawPosts } from '@/hooks/useOwnPosts';

export function WithdrawSheet({ postId, onClose }: { postId: string; onClose: () => void }) {
  const withdrawPosts = useWithdrawPosts();

  async function withdrawPost() {
    await withdrawPosts.mutateAsync([postId]);
    showToast('Your prayer is off the wall.');
  }

  return (
    <ConfirmSheet
      isDestructive
      title='Withdraw this prayer?'
      message='It leaves the wall at once and cannot be put back. Your journal stays as it is.'
      confirmLabel='Withdraw prayer'
      onConfirm={withdrawPost}
      onClose={onClose}
    />
  );
}
