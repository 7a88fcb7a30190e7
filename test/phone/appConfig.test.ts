import Constants from 'expo-constants';
import developmentConfig from '@/dev/phone/app.json';
import { readAppInfo, readFirebaseOptions } from '@/device/appConfig';

jest.mock('expo-constants', () => ({ expoConfig: null }));

const FIREBASE_OPTIONS = { apiKey: 'key', appId: 'app', projectId: 'project' };

test('the Firebase options come from the embedded config', () => {
  Constants.expoConfig = { extra: { firebase: FIREBASE_OPTIONS } };
  expect(readFirebaseOptions()).toEqual(FIREBASE_OPTIONS);
});

test('the config of `npm run dev:phone` provides the app info', () => {
  Constants.expoConfig = developmentConfig.expo;
  expect(readAppInfo()).toEqual({
    version: developmentConfig.expo.version,
    contactEmail: 'support@hyssop.example',
  });
});

test('the error for incomplete Firebase options names the missing field', () => {
  Constants.expoConfig = { extra: { firebase: { ...FIREBASE_OPTIONS, apiKey: undefined } } };
  expect(readFirebaseOptions).toThrow('apiKey');
});

test('the error for a missing config names the version', () => {
  Constants.expoConfig = null;
  expect(readAppInfo).toThrow('version');
});
