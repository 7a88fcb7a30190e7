import { Banner } from '@/components/_common/Banner';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { useIsOnline } from '@/hooks/useIsOnline';

type ExportWarningSheetProps = { onConfirm: () => Promise<void>; onClose: () => void };

export function ExportWarningSheet({ onConfirm, onClose }: ExportWarningSheetProps) {
  const isOnline = useIsOnline();
  return (
    <ConfirmSheet
      title='This file is not encrypted'
      message='Anyone who gets it can read everything you have written, and so can any app or service that you send it to. To move to a new phone, a backup is safer.'
      confirmLabel='Export'
      onConfirm={onConfirm}
      onClose={onClose}>
      {!isOnline && (
        <Banner
          icon='cloud-offline-outline'
          message='You’re offline, so the file will hold the last known state of any prayers you shared.'
        />
      )}
    </ConfirmSheet>
  );
}
