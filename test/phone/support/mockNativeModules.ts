import '@/test/support/mockReferenceParser';

// The native modules that the production entry needs and jest-expo does not provide.

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

jest.mock('expo-sqlite', () => jest.requireActual('./expoSqliteMock'));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: async (name, value) => void items.set(name, value),
  };
});

jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    extra: {
      contactEmail: 'support@hyssop.example',
      firebase: { apiKey: 'demo-key', appId: 'demo-app', projectId: 'demo-phone' },
    },
  },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

// The phone is offline, so the app sends no request.
jest.mock('@react-native-community/netinfo', () => ({
  ...jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
  addEventListener: (listener) => listener({ type: 'none', isConnected: false }),
}));

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setAttribute: jest.fn(),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

jest.mock('expo-notifications', () => ({
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false }),
}));

jest.mock('expo-audio', () => ({}));
jest.mock('expo-speech-recognition', () => ({}));
