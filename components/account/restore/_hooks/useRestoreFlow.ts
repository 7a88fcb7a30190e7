import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/context/services';
import type { JournalSnapshot } from '@/core/transfer/exportFormat';
import { useProgress } from '@/hooks/useProgress';
import type { RestoreFunction } from '@/hooks/useRestore';
import { useWithoutLocking } from '@/hooks/useWithoutLocking';
import {
  pickJournalFile,
  readJournalFile,
  type PickedFile,
} from '@/services/transfer/readJournalFile';

export type RestoreFlow = ReturnType<typeof useRestoreFlow>;

/** The three steps of a restore: picking a file, reading it, and writing it with `restore`. */
export function useRestoreFlow(restore: RestoreFunction) {
  const services = useServices();
  const { fileExchange } = services;
  const withoutLocking = useWithoutLocking();
  const [progress, setProgress] = useProgress();

  const reading = useMutation({
    mutationFn: ({ file, passphrase }: { file: PickedFile; passphrase?: string }) =>
      readJournalFile(services, file, { passphrase, onProgress: setProgress }),
    onMutate: () => setProgress(0),
  });
  const picking = useMutation({
    mutationFn: () => withoutLocking(() => pickJournalFile(fileExchange)),
    onSuccess: (file) => {
      if (file?.kind === 'export') reading.mutate({ file });
    },
  });
  const restoring = useMutation({
    mutationFn: (snapshot: JournalSnapshot) => restore(snapshot, setProgress),
    onMutate: () => setProgress(0),
  });

  const pickedFile = picking.data;
  useEffect(() => {
    // If this fails, the next launch clears the cache.
    if (pickedFile) return () => void fileExchange.deleteFile(pickedFile).catch(() => undefined);
  }, [fileExchange, pickedFile]);

  function reset() {
    for (const step of [picking, reading, restoring]) step.reset();
  }

  async function pickFile() {
    reset();
    // RestoreSheets shows the error.
    await picking.mutateAsync().catch(() => undefined);
  }

  return { picking, reading, restoring, progress, pickFile, reset };
}
