import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { Button } from '@/components/_common/Button';
import { OverlayHost } from '@/components/_common/OverlayHost';
import { Sheet } from '@/components/_common/Sheet';
import { lightTheme } from '@/context/theme/tokens';

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <OverlayHost>
      <Button label='Open' onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title='Appearance' onClose={closeSheet}>
          <Button label='Cancel' onPress={closeSheet} />
        </Sheet>
      )}
    </OverlayHost>
  );
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await act(async () => jest.runOnlyPendingTimers());
}

function getLastAccessibilityEvent() {
  const [view, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  return { eventType, role: view.props.role, label: view.props.accessibilityLabel };
}

beforeEach(async () => {
  jest.useFakeTimers();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ThemeProvider theme={lightTheme}>
        <SheetOpener />
      </ThemeProvider>
    </SafeAreaInsetsContext>
  );
  await pressButton('Open');
});

test('opening a sheet moves the screen reader to its title', () => {
  expect(getLastAccessibilityEvent()).toMatchObject({ eventType: 'focus', role: 'heading' });
});

test('closing a sheet returns the screen reader to its opener', async () => {
  await pressButton('Cancel');

  expect(getLastAccessibilityEvent()).toMatchObject({ eventType: 'focus', label: 'Open' });
});
