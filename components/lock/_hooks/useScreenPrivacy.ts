import { useEffect } from 'react';
import { useServices } from '@/context/services';

export function useScreenPrivacy(isLockEnabled: boolean): void {
  const { screenPrivacy, crashReporter } = useServices();

  useEffect(() => {
    screenPrivacy.hideInAppSwitcher().catch(crashReporter.recordError);
  }, [crashReporter, screenPrivacy]);

  useEffect(() => {
    screenPrivacy.setCaptureBlocked(isLockEnabled).catch(crashReporter.recordError);
  }, [crashReporter, isLockEnabled, screenPrivacy]);
}
