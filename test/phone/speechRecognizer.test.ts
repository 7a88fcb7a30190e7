import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { speechRecognizer } from '@/device/speechRecognizer';

const mockListeners = new Map();
jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: async () => ({
      locales: ['en-US', 'fr-FR', 'de-DE'],
      installedLocales: ['en-US', 'fr-FR'],
    }),
    start: jest.fn(),
    abort: jest.fn(),
    addListener(name, listener) {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));

const emitEvent = (name, payload) => mockListeners.get(name)?.(payload);
const setLanguage = (languageTag) =>
  getLocales.mockReturnValue([{ languageTag, languageCode: languageTag.slice(0, 2) }]);
const setApiLevel = (apiLevel) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

function startSession() {
  const listener = { onResult: jest.fn(), onEnd: jest.fn() };
  return { listener, session: speechRecognizer.start('en-US', listener) };
}

beforeEach(() => {
  Recognition.supportsOnDeviceRecognition.mockReturnValue(true);
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale: 'en-US' });
  setLanguage('en-US');
  setApiLevel(33);
});

test('an installed current language is confirmed', async () => {
  expect(await speechRecognizer.findOnDeviceLanguage()).toBe('en-US');
});

test('nothing is confirmed without on-device support', async () => {
  Recognition.supportsOnDeviceRecognition.mockReturnValue(false);
  expect(await speechRecognizer.findOnDeviceLanguage()).toBeNull();
});

test('a language that is not installed is not confirmed', async () => {
  setLanguage('de-DE');
  expect(await speechRecognizer.findOnDeviceLanguage()).toBeNull();
});

if (Platform.OS === 'android') {
  test('Android 12 is not confirmed although it reports support', async () => {
    setApiLevel(31);
    expect(await speechRecognizer.findOnDeviceLanguage()).toBeNull();
  });
} else {
  test('a language other than the current locale is not confirmed', async () => {
    setLanguage('fr-FR');
    expect(await speechRecognizer.findOnDeviceLanguage()).toBeNull();
  });
}

test('a denied permission resolves to false', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  expect(await speechRecognizer.requestPermission()).toBe(false);
});

test('a session requires on-device recognition', () => {
  startSession();
  expect(Recognition.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(true);
});

test('the empty final result of iOS 18 is passed on as empty text', () => {
  const { listener } = startSession();
  emitEvent('result', { isFinal: true, results: [] });
  expect(listener.onResult).toHaveBeenCalledWith({ text: '', isFinal: true });
});

test.each([
  ['no-speech', 'finished'],
  ['service-not-allowed', 'failed'],
])('the error %s ends the session as %s', (error, expectedOutcome) => {
  const { listener } = startSession();
  emitEvent('error', { error, message: '' });
  emitEvent('end', null);
  expect(listener.onEnd.mock.calls).toEqual([[expectedOutcome]]);
});

test('a cancelled session delivers no late result', () => {
  const { listener, session } = startSession();
  session.cancel();
  emitEvent('result', { isFinal: true, results: [{ transcript: 'late' }] });
  expect(listener.onResult).not.toHaveBeenCalled();
});
