import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useAndroidBack } from '@/components/_common/_hooks/useAndroidBack';
import styled from 'styled-components/native';
import { AppMark } from '@/components/_common/AppMark';
import { Button } from '@/components/_common/Button';
import { ErrorMessage } from '@/components/_common/ErrorMessage';
import { Column } from '@/components/_common/layout';
import { OverlayHost } from '@/components/_common/OverlayHost';
import { Screen } from '@/components/_common/Screen';
import { Text } from '@/components/_common/Text';
import { CrisisSheet } from '@/components/crisis/CrisisSheet';
import { useUpdateAccount } from '@/hooks/useAccount';
import { useAuthenticate } from '@/hooks/useAuthenticate';
import { useAppSelector } from '@/redux/hooks';
import { describeError } from '@/services/describeError';

const PROMPT_MESSAGE = 'Unlock Hyssop';

export function LockScreen() {
  const [isShowingHelp, setIsShowingHelp] = useState(false);
  const promptRequestCount = useAppSelector((state) => state.lock.promptRequestCount);
  const authentication = useAuthenticate();
  const updateAccount = useUpdateAccount();
  const isUnavailable = authentication.data === 'unavailable';
  const error = authentication.error ?? updateAccount.error;
  // Back would otherwise navigate the hidden screens.
  useAndroidBack(BackHandler.exitApp);

  function requestUnlock() {
    if (!authentication.isPending) authentication.mutate(PROMPT_MESSAGE);
  }

  const handlePromptRequest = useEffectEvent(() => {
    Keyboard.dismiss();
    // Someone returning from a call to a help line still needs the sheet, not a prompt.
    if (!isShowingHelp) requestUnlock();
  });
  useEffect(() => handlePromptRequest(), [promptRequestCount]);

  const footer = (
    <>
      <ErrorMessage message={error && describeError(error)} />
      {isUnavailable ? (
        <Button
          label='Turn off app lock'
          onPress={() => updateAccount.mutate({ lockEnabled: false })}
        />
      ) : (
        <Button label='Unlock' icon='lock-open-outline' onPress={requestUnlock} />
      )}
      <Button label='Get help now' variant='neutral' onPress={() => setIsShowingHelp(true)} />
    </>
  );

  return (
    <OverlayHost showsToasts={false}>
      <Screen footer={footer}>
        <Notice $gap='md' $align='center' $justify='center'>
          <AppMark />
          <Text role='heading' variant='heading' align='center'>
            Hyssop is locked
          </Text>
          <Text color='secondary' align='center'>
            {isUnavailable
              ? 'This phone no longer has a passcode, so Hyssop cannot check that it is you. Set a passcode in the phone’s settings, or turn the lock off.'
              : 'Use your face, fingerprint or passcode.'}
          </Text>
        </Notice>
      </Screen>
      {isShowingHelp && <CrisisSheet kind='requested' onClose={() => setIsShowingHelp(false)} />}
    </OverlayHost>
  );
}

const Notice = styled(Column)`
  flex-grow: 1;
  padding: ${({ theme }) => theme.spacing.md}px 0;
`;
