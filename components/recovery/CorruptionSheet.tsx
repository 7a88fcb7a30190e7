import { useContext, useEffect, useState } from 'react';
import { ConfirmSheet } from '@/components/_common/ConfirmSheet';
import { useDatabase } from '@/context/database';
import { StartRepairContext } from '@/context/journalRepair';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { lockActions } from '@/redux/lockSlice';

/** Offers a repair whenever a read or write reaches a corrupt page of the open journal. */
export function CorruptionSheet() {
  const database = useDatabase();
  const dispatch = useAppDispatch();
  const startRepair = useContext(StartRepairContext);
  const isSupportSheetOpen = useAppSelector((state) => state.support.openSheet !== null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => database.addCorruptionListener(() => setIsOpen(true)), [database]);

  function confirmRepair() {
    // LockGate is about to unmount, so it will not see the app go to the background.
    dispatch(lockActions.resetLock());
    startRepair();
  }

  if (!isOpen || isSupportSheetOpen) return null;
  return (
    <ConfirmSheet
      title='Part of your journal is damaged'
      message='A repair keeps everything that can still be read, and asks before it changes anything. If you are in the middle of writing, copy your words first.'
      confirmLabel='Repair my journal'
      cancelLabel='Not now'
      onConfirm={confirmRepair}
      onClose={() => setIsOpen(false)}
    />
  );
}
