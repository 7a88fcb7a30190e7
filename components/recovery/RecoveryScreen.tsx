import { useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/_common/Button';
import { EmptyState } from '@/components/_common/EmptyState';
import { OverlayHost } from '@/components/_common/OverlayHost';
import { Screen } from '@/components/_common/Screen';
import { CrisisSheet } from '@/components/crisis/CrisisSheet';
import { useAppDispatch } from '@/redux/hooks';
import { lockActions } from '@/redux/lockSlice';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const [isShowingHelp, setIsShowingHelp] = useState(false);
  const dispatch = useAppDispatch();

  function reopenApp() {
    // LockGate was unmounted meanwhile, so it could not see the app go to the background.
    dispatch(lockActions.resetLock());
    resetErrorBoundary();
  }

  const footer = (
    <>
      <Button label='Open Hyssop again' onPress={reopenApp} />
      <Button label='Get help now' variant='neutral' onPress={() => setIsShowingHelp(true)} />
    </>
  );

  return (
    <OverlayHost>
      <Screen footer={footer}>
        <EmptyState
          icon='leaf-outline'
          title='Something went wrong'
          message='This screen had to close. Your entries and drafts are safe on this phone.'
        />
      </Screen>
      {isShowingHelp && <CrisisSheet kind='requested' onClose={() => setIsShowingHelp(false)} />}
    </OverlayHost>
  );
}
