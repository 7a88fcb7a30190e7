import { useState, type PropsWithChildren } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import styled, { ThemeProvider } from 'styled-components/native';
import { Button } from '@/components/_common/Button';
import { OverlayHost } from '@/components/_common/OverlayHost';
import { Sheet } from '@/components/_common/Sheet';
import { Touchable } from '@/components/_common/Touchable';
import { darkTheme, lightTheme } from '@/context/theme/tokens';
import { AuthenticationPrompt } from './AuthenticationPrompt';
import { DeviceControls } from './DeviceControls';
import { PurchaseSheet } from './PurchaseSheet';
import { SpeechControls } from './SpeechControls';
import { StoreControls } from './StoreControls';

/** Draws the stand-ins' controls and system sheets around the app, outside its screens. */
export function DevOverlay({ children }: PropsWithChildren) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  return (
    <ThemeProvider theme={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <OverlayHost>
          {children}
          <Handle label='Developer controls' hitSlop={12} onPress={() => setIsOpen(true)}>
            <HandleText>{'D\nE\nV'}</HandleText>
          </Handle>
          {isOpen && (
            <Sheet
              title='Developer controls'
              footer={<Button label='Done' variant='neutral' onPress={closePanel} />}
              onClose={closePanel}>
              <StoreControls />
              {Platform.OS === 'web' && <SpeechControls />}
              {Platform.OS === 'web' && <DeviceControls />}
            </Sheet>
          )}
          <PurchaseSheet />
          <AuthenticationPrompt />
        </OverlayHost>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}

// Narrow enough to stay within the screens' side padding.
const Handle = styled(Touchable)`
  position: absolute;
  top: 46%;
  left: 0;
  width: 14px;
  padding: 6px 0;
  border-top-right-radius: 6px;
  border-bottom-right-radius: 6px;
  background-color: ${({ theme }) => theme.colors.secondary};
`;

const HandleText = styled.Text`
  font-size: 9px;
  text-align: center;
  color: ${({ theme }) => theme.colors.card};
`;
