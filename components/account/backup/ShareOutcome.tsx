import { Banner } from '@/components/_common/Banner';
import type { SharedFile } from '@/hooks/useBackup';
import { MAX_RESTORE_MEGABYTES } from '@/services/transfer/fileExchange';

/** Never says that the file was saved: the share sheet does not report what became of it. */
export function ShareOutcome({ file }: { file: SharedFile }) {
  return (
    <>
      <Banner
        role='status'
        tone='primary'
        icon='share-outline'
        message='The file was passed to the share sheet. Hyssop cannot see what happened next, so check that it reached the place you chose.'
      />
      {!file.arePostsCurrent && (
        <Banner
          icon='cloud-offline-outline'
          message='The server was out of reach, so the file holds the last known state of your shared prayers.'
        />
      )}
      {file.isTooLargeToRestore && (
        <Banner
          tone='danger'
          icon='alert-circle-outline'
          message={`The file holds everything, but it is over ${MAX_RESTORE_MEGABYTES} MB, which is more than Hyssop can restore.`}
        />
      )}
    </>
  );
}
