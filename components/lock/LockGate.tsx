import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { AppMark } from '@/components/_common/AppMark';
import { InertView } from '@/components/_common/InertView';
import { Fill } from '@/components/_common/layout';
import { useAccount } from '@/hooks/useAccount';
import { useAppSelector } from '@/redux/hooks';
import { useLockTriggers } from './_hooks/useLockTriggers';
import { useScreenPrivacy } from './_hooks/useScreenPrivacy';
import { LockScreen } from './LockScreen';

// `display: none` would destroy the native views, and with them the scroll and caret positions.
const HIDDEN_STYLE = { opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as const;

/** Hides its children, sheets and toasts included, while the app is locked or not in front. */
export function LockGate({ children }: PropsWithChildren) {
  const { data: account } = useAccount();
  const isLockEnabled = account?.lockEnabled ?? false;
  const isLocked = useAppSelector((state) => isLockEnabled && state.lock.isLocked);
  const isCovered = useAppSelector((state) => state.lock.isCovered);
  useLockTriggers(account?.lockDelaySec ?? 0);
  useScreenPrivacy(isLockEnabled);

  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  return (
    <Fill>
      <InertView isInert={isLocked} style={[{ flex: 1 }, isLocked && HIDDEN_STYLE]}>
        {hasBeenUnlocked && children}
      </InertView>
      {isLocked && (
        <Fill style={StyleSheet.absoluteFill}>
          <LockScreen />
        </Fill>
      )}
      {isCovered && (
        <Cover testID='privacy-cover' style={StyleSheet.absoluteFill}>
          <AppMark />
        </Cover>
      )}
    </Fill>
  );
}

const Cover = styled.View`
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.background};
`;
