import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import { system } from '@/device/system';
import { flushPromises } from './support/flushPromises';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

// The native module keeps the screen on while any tag is active.
const activeTags = new Set();

beforeEach(() => {
  activeTags.clear();
  activateKeepAwakeAsync.mockImplementation(async (tag) => void activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => void activeTags.delete(tag));
});

test.each([
  [[{ regionCode: 'GB' }, { regionCode: 'US' }], 'GB'],
  [[{ regionCode: null }], null],
])('for the locales %j, the region code is %s', (locales, expectedCode) => {
  getLocales.mockReturnValue(locales);
  expect(system.getRegionCode()).toBe(expectedCode);
});

test('a phone number reaches the system unchanged', async () => {
  await system.openUrl('tel:116123');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:116123');
});

test('openUrl rejects if no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:116123'));
  await expect(system.openUrl('tel:116123')).rejects.toThrow('Unable to open URL');
});

test('openAppSettings opens the system settings', async () => {
  await system.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a refused haptic is ignored', async () => {
  impactAsync.mockRejectedValueOnce(new Error('Haptics are unavailable'));
  system.playLightHaptic();
  await flushPromises();
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('the screen stays awake until it is released', async () => {
  const releaseScreen = system.keepScreenAwake();
  await flushPromises();
  expect(activeTags.size).toBe(1);

  releaseScreen();
  await flushPromises();
  expect(activeTags.size).toBe(0);
});

test('a pending release does not cancel a later request', async () => {
  const releaseScreen = system.keepScreenAwake();
  releaseScreen();
  system.keepScreenAwake();
  await flushPromises();
  expect(activeTags.size).toBe(1);
});

test('a refused wake lock can still be released', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('Unable to activate keep awake'));
  deactivateKeepAwake.mockRejectedValueOnce(new Error('Unable to deactivate keep awake'));
  expect(system.keepScreenAwake()).not.toThrow();
  await flushPromises();
});
