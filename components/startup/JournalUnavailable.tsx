import { useState } from 'react';
import { Button } from '@/components/_common/Button';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { EmptyState } from '@/components/_common/EmptyState';
import { OverlayHost } from '@/components/_common/OverlayHost';
import { Screen } from '@/components/_common/Screen';
import { TextButton } from '@/components/_common/TextButton';
import { SupportSheets } from '@/components/crisis/SupportSheets';
import { useOpenSupportSheet } from '@/hooks/useSupportSheet';
import type { DatabaseErrorCode } from '@/services/database/DatabaseError';
import { OPEN_FAILURES } from './openFailures';

type JournalUnavailableProps = {
  errorCode: DatabaseErrorCode;
  onRetry: () => Promise<void>;
  onStartFresh: () => Promise<void>;
};

export function JournalUnavailable({ errorCode, onRetry, onStartFresh }: JournalUnavailableProps) {
  const { title, message, canStartFresh } = OPEN_FAILURES[errorCode];
  const [isConfirming, setIsConfirming] = useState(false);
  const openSupportSheet = useOpenSupportSheet();
  const footer = (
    <>
      <Button label='Retry' onPress={onRetry} />
      {canStartFresh && (
        <Button label='Start fresh' variant='neutral' onPress={() => setIsConfirming(true)} />
      )}
    </>
  );

  return (
    <OverlayHost>
      <Screen footer={footer}>
        <EmptyState icon='key-outline' tone='warning' title={title} message={message}>
          <TextButton label='Get help now' onPress={() => openSupportSheet('requested')} />
        </EmptyState>
      </Screen>
      <SupportSheets />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title='Erase the old journal?'
          message='The journal that cannot be opened is erased for good, and you begin with an empty one.'
          confirmLabel='Erase and start fresh'
          onConfirm={onStartFresh}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </OverlayHost>
  );
}
