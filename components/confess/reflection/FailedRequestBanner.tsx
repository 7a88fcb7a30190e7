import { Banner } from '@/components/_common/Banner';
import { showToast } from '@/components/_common/toast';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RequestFailure } from '@/services/guidance/reflectionStore';

const MESSAGES: Record<RequestFailure, string> = {
  offline: "Saved. Ask for guidance when you're back online.",
  timeout: 'The reflection took too long to arrive. Your entry is saved.',
  interrupted: 'The request stopped before the reflection arrived. Your entry is saved.',
  unavailable: 'Hyssop could not reach its server. Your entry is saved.',
};

type FailedRequestBannerProps = { failure: RequestFailure | null; onRetry: () => unknown };

export function FailedRequestBanner({ failure, onRetry }: FailedRequestBannerProps) {
  const isOnline = useIsOnline();

  function handleRetry() {
    // The banner would otherwise stay the same, and the tap would seem to be ignored.
    if (!isOnline) showToast('You’re still offline.');
    return onRetry();
  }

  return (
    <Banner
      role='status'
      icon='cloud-offline-outline'
      message={MESSAGES[failure ?? 'interrupted']}
      actions={[{ label: 'Retry', onPress: handleRetry }]}
    />
  );
}
