import { TransferError } from '@/core/transfer/TransferError';
import { ProgressSheet } from '../ProgressSheet';
import type { RestoreFlow } from './_hooks/useRestoreFlow';
import type { RestoreDestination } from './destinations';
import { OpenBackupSheet } from './OpenBackupSheet';
import { RefusedFileSheet } from './RefusedFileSheet';
import { RestorePreviewSheet } from './RestorePreviewSheet';
import { RestoreResultSheet } from './RestoreResultSheet';

type RestoreSheetsProps = {
  flow: RestoreFlow;
  destination: RestoreDestination;
  /** Called when the user closes the result of a successful restore. */
  onDone?: () => unknown;
};

/** Shows the sheet for the current step of `flow`, if it has begun. */
export function RestoreSheets({ flow, destination, onDone }: RestoreSheetsProps) {
  const { picking, reading, restoring, progress, pickFile, reset } = flow;
  const file = picking.data;
  const snapshot = reading.data;
  const error = picking.error ?? reading.error;
  const isPassphraseWrong = error instanceof TransferError && error.code === 'wrong_passphrase';

  function closeResult() {
    reset();
    onDone?.();
  }

  if (restoring.data) {
    return (
      <RestoreResultSheet result={restoring.data} destination={destination} onClose={closeResult} />
    );
  }
  if (restoring.isPending) return <ProgressSheet title='Restoring' fraction={progress} />;
  if (snapshot) {
    return (
      <RestorePreviewSheet
        snapshot={snapshot}
        destination={destination}
        error={restoring.error}
        onConfirm={() => restoring.mutateAsync(snapshot).catch(() => undefined)}
        onClose={reset}
      />
    );
  }
  if (error && !isPassphraseWrong) {
    return <RefusedFileSheet error={error} onPickFile={pickFile} onClose={reset} />;
  }
  // A backup's sheet stays until the passphrase is accepted, so a typing mistake can be corrected.
  if (reading.isPending && (file?.kind === 'export' || progress > 0)) {
    return <ProgressSheet title='Reading the file' fraction={progress} onCancel={reset} />;
  }
  if (file?.kind !== 'backup') return null;
  return (
    <OpenBackupSheet
      fileName={file.name}
      onSubmit={(passphrase) => reading.mutateAsync({ file, passphrase })}
      onClose={reset}
    />
  );
}
