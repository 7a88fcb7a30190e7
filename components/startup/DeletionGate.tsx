import type { PropsWithChildren } from 'react';
import { DeletionProgress } from '@/components/account/deletion/DeletionProgress';
import { LocalErasure } from '@/components/account/deletion/LocalErasure';
import { UnfinishedDeletion } from '@/components/account/deletion/UnfinishedDeletion';
import { LockGate } from '@/components/lock/LockGate';
import { StartDeletionContext } from '@/context/accountDeletion';
import { useAccountDeletion } from '@/hooks/useAccountDeletion';
import type { SuspendableBackend } from '@/services/account/suspendableBackend';

type DeletionGateProps = PropsWithChildren<{ backend: SuspendableBackend; onErased: () => void }>;

/**
 * Renders its children behind the app lock, and unmounts them, with their background tasks, during
 * a deletion. Only the final erasure, which offers no choice and closes the journal, needs no unlock.
 */
export function DeletionGate({ backend, onErased, children }: DeletionGateProps) {
  const { stage, request, keepJournal } = useAccountDeletion(backend);

  if (stage === 'confirmed') return <LocalErasure onErased={onErased} />;
  return (
    <LockGate>
      {stage === 'none' && (
        <StartDeletionContext value={request.mutate}>{children}</StartDeletionContext>
      )}
      {stage === 'requested' && request.isPending && <DeletionProgress />}
      {stage === 'requested' && !request.isPending && (
        <UnfinishedDeletion error={request.error} onFinish={request.mutate} onKeep={keepJournal} />
      )}
    </LockGate>
  );
}
