import { recordError } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from '@/device/crashReporter';

// Like the library, the mock installs a global handler when its instance is first requested.
const mockLibraryHandler = jest.fn();
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => global.ErrorUtils.setGlobalHandler(mockLibraryHandler),
  recordError: jest.fn(),
}));

const readSentText = ({ message, stack }) => `${message}\n${stack}`;

test('an uncaught error reaches the library without its message', () => {
  createCrashReporter();
  global.ErrorUtils.getGlobalHandler()(new TypeError('secret-123'), true);
  const [sentError, isFatal] = mockLibraryHandler.mock.lastCall;
  expect(readSentText(sentError)).not.toContain('secret-123');
  expect([sentError.name, isFatal]).toEqual(['TypeError', true]);
});

test('a recorded error reaches the library without its message', () => {
  createCrashReporter().recordError(new Error('secret-123'));
  expect(readSentText(recordError.mock.lastCall[1])).not.toContain('secret-123');
});
