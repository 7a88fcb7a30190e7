import { RELEASE_ENVIRONMENT } from '@/test/release/support/releaseEnvironment';
import { parseBuildSettings } from './buildSettings';

test('a complete release environment is accepted', () => {
  expect(parseBuildSettings(RELEASE_ENVIRONMENT)).toMatchObject(RELEASE_ENVIRONMENT);
});

test('the variant defaults to production', () => {
  const settings = parseBuildSettings({ ...RELEASE_ENVIRONMENT, APP_VARIANT: undefined });
  expect(settings.APP_VARIANT).toBe('production');
});

test('the development variant ignores the Firebase settings', () => {
  const settings = parseBuildSettings({ ...RELEASE_ENVIRONMENT, APP_VARIANT: 'development' });
  expect(settings).toEqual({ APP_VARIANT: 'development' });
});

test.each(['FIREBASE_API_KEY', 'FIREBASE_APP_ID', 'FIREBASE_PROJECT_ID', 'HYSSOP_CONTACT_EMAIL'])(
  'the error for an empty environment names %s',
  (name) => {
    expect(() => parseBuildSettings({})).toThrow(`${name} is not set`);
  }
);

test.each([
  ['APP_VARIANT', 'staging'],
  ['EAS_PROJECT_ID', 'hyssop'],
  ['FIREBASE_API_KEY', '"quoted-key"'],
  ['FIREBASE_APP_ID', '1:123456789012:android:0123456789abcdef'],
  ['FIREBASE_PROJECT_ID', 'demo-hyssop'],
  ['HYSSOP_CONTACT_EMAIL', 'support'],
])('%s=%s is rejected', (name, value) => {
  expect(() => parseBuildSettings({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(
    `${name} must`
  );
});
