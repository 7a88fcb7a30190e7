import { Banner } from '@/components/_common/Banner';
import { MAX_BAR_FONT_SCALE } from '@/components/_common/Text';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';

export function ReadOnlyBanner({ onRetry }: { onRetry: () => unknown }) {
  const isOnline = useIsOnline();
  const isSignedIn = Boolean(useAccount().data?.uid);
  const failure = isSignedIn ? 'The wall could not be reached.' : 'Hyssop could not sign in.';
  return (
    <Banner
      role='status'
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      icon='cloud-offline-outline'
      message={`${isOnline ? failure : 'You’re offline.'} You can only read what was saved earlier.`}
      actions={isOnline ? [{ label: 'Retry', onPress: onRetry }] : undefined}
    />
  );
}
