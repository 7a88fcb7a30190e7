import {
  emitDeviceEvent,
  launchApp,
  pressControl,
  setAppState,
  setUpProductionApp,
  typeNewEntry,
} from './support/productionApp';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const ENTRY_TEXT = 'I was short with my sister today.';
const HELP_SHEET_TITLE = 'You matter, and help is close';
const SEND_NOTICE = /^Asking sends this entry once/;
const KEYBOARD_EVENT = { endCoordinates: { screenX: 0, screenY: 508, width: 390, height: 336 } };

setUpProductionApp();
beforeEach(async () => {
  await launchApp();
  await pressControl('I understand and accept');
});

test('accepting the disclaimers opens an empty journal', () => {
  expect(screen.getByText('Nothing written yet')).toBeOnTheScreen();
});

test('a saved entry is listed', async () => {
  await typeNewEntry(ENTRY_TEXT);
  await pressControl('Save');
  expect(screen.queryByLabelText('Your entry')).toBeNull();
  expect(screen.getByText(ENTRY_TEXT)).toBeOnTheScreen();
});

test('a saved entry survives a restart', async () => {
  await typeNewEntry(ENTRY_TEXT);
  await pressControl('Save');
  await launchApp();
  expect(screen.getByText(ENTRY_TEXT)).toBeOnTheScreen();
});

test.each([
  ['Wall', /^You’re offline\. You can only read/],
  ['Peace', 'Log a few check-ins to see patterns'],
  ['Bible', 'Genesis'],
  ['Settings', 'Hyssop 1.0.0'],
])('the %s tab opens', async (tabName, expectedText) => {
  await pressControl(tabName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the Paywall says that subscriptions are unavailable', async () => {
  await pressControl('Settings');
  await pressControl(/^Premium/);
  expect(screen.getByText(/^Subscriptions are unavailable/)).toBeOnTheScreen();
});

test('the editor uses its compact layout while the keyboard is open', async () => {
  await typeNewEntry(ENTRY_TEXT);
  await emitDeviceEvent('keyboardDidShow', KEYBOARD_EVENT);
  expect(screen.queryByText(SEND_NOTICE)).toBeNull();
  expect(screen.getAllByRole('button', { name: /^Save/ })).toHaveLength(2);

  await emitDeviceEvent('keyboardDidHide', KEYBOARD_EVENT);
  expect(screen.getByText(SEND_NOTICE)).toBeOnTheScreen();
});

test('the privacy cover shows while the app is inactive', async () => {
  await setAppState('inactive');
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();

  await setAppState('active');
  expect(screen.queryByTestId('privacy-cover')).toBeNull();
});

if (Platform.OS === 'android') {
  test('Back closes a sheet and stays on its screen', async () => {
    await pressControl('Settings');
    await pressControl('Get help now');
    expect(screen.getByText(HELP_SHEET_TITLE)).toBeOnTheScreen();

    await emitDeviceEvent('hardwareBackPress');
    expect(screen.queryByText(HELP_SHEET_TITLE)).toBeNull();
    expect(screen.getByText('Hyssop 1.0.0')).toBeOnTheScreen();
  });

  test('Back closes the editor and keeps its text as a draft', async () => {
    await typeNewEntry(ENTRY_TEXT);
    await emitDeviceEvent('hardwareBackPress');
    expect(screen.queryByLabelText('Your entry')).toBeNull();
    expect(screen.getByText(ENTRY_TEXT)).toBeOnTheScreen();
  });
}
