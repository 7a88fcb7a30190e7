import { RowGroup } from '@/components/_common/layout';
import { SwitchRow } from '@/components/_common/SwitchRow';
import { Text } from '@/components/_common/Text';
import { useServices } from '@/context/services';
import { useAccount, useUpdateAccount } from '@/hooks/useAccount';
import { useAuthenticate } from '@/hooks/useAuthenticate';
import { useConfirmIdentity } from '@/hooks/useConfirmIdentity';
import { useDeviceQuery } from '@/hooks/useDeviceQuery';
import { usePreference } from '@/hooks/usePreference';
import { OptionRow } from './OptionRow';

const DELAY_OPTIONS = [
  { value: 0, label: 'Immediately' },
  { value: 60, label: 'After 1 minute' },
  { value: 300, label: 'After 5 minutes' },
] as const;

export function LockSettings() {
  const { authenticator } = useServices();
  const { data: account } = useAccount();
  const updateAccount = useUpdateAccount();
  const authenticate = useAuthenticate();
  const confirmIdentity = useConfirmIdentity();
  const [hidePreviews, setHidePreviews] = usePreference('hidePreviews');
  const isLockEnabled = account?.lockEnabled ?? false;
  const isUnavailable = useDeviceQuery('canAuthenticate', authenticator.isAvailable) === false;

  async function setLockEnabled(lockEnabled: boolean) {
    // Turning it on asks too, so that nobody sets a lock that they cannot open.
    const isAllowed = lockEnabled
      ? (await authenticate.mutateAsync('Turn on app lock')) === 'confirmed'
      : await confirmIdentity();
    if (isAllowed) await updateAccount.mutateAsync({ lockEnabled });
  }

  return (
    <RowGroup>
      <SwitchRow
        icon='lock-closed-outline'
        title='App lock'
        subtitle='Face, fingerprint or passcode'
        isOn={isLockEnabled}
        disabled={isUnavailable && !isLockEnabled}
        onChange={setLockEnabled}
      />
      {isUnavailable && (
        <Text variant='caption' color='secondary'>
          The lock needs a passcode on this phone. Set one in the phone’s settings first.
        </Text>
      )}
      {account?.lockEnabled && (
        <OptionRow
          icon='timer-outline'
          title='Lock delay'
          options={DELAY_OPTIONS}
          value={account.lockDelaySec}
          onChange={(lockDelaySec) => updateAccount.mutateAsync({ lockDelaySec })}
        />
      )}
      <SwitchRow
        icon='eye-off-outline'
        title='Hide previews'
        subtitle='Show only dates in your list'
        isOn={hidePreviews}
        onChange={setHidePreviews}
      />
    </RowGroup>
  );
}
