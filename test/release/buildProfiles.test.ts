import { build as profiles } from '@/eas.json';
import { listLinkedLibraries } from './support/nativeLibraries';
import { generateNativeProject, PREBUILD_TIMEOUT_MS } from './support/nativeProject';
import { RELEASE_ENVIRONMENT } from './support/releaseEnvironment';
import { runCommand } from './support/runCommand';
import { createTemporaryDirectory } from './support/temporaryDirectory';

async function readPublicConfig(env) {
  return JSON.parse(
    await runCommand('npx', ['expo', 'config', '--type=public', '--json'], { env })
  );
}

test.each(['preview', 'production'])(
  'a %s build names a missing setting and stops',
  async (name) => {
    const env = { ...RELEASE_ENVIRONMENT, ...profiles[name].env, FIREBASE_API_KEY: '' };
    await expect(readPublicConfig(env)).rejects.toThrow('FIREBASE_API_KEY is not set');
  }
);

test('the settings are embedded where device/appConfig.ts reads them', async () => {
  const { extra } = await readPublicConfig(RELEASE_ENVIRONMENT);
  expect(extra).toMatchObject({
    contactEmail: RELEASE_ENVIRONMENT.HYSSOP_CONTACT_EMAIL,
    firebase: {
      apiKey: RELEASE_ENVIRONMENT.FIREBASE_API_KEY,
      appId: RELEASE_ENVIRONMENT.FIREBASE_APP_ID,
      projectId: RELEASE_ENVIRONMENT.FIREBASE_PROJECT_ID,
    },
  });
});

describe('the development profile without Firebase settings', () => {
  const directory = createTemporaryDirectory();
  let project;

  beforeAll(async () => {
    project = await generateNativeProject(directory, profiles.development.env);
  }, PREBUILD_TIMEOUT_MS);

  test('has its own application ID', () => {
    expect(project.readText('android/app/build.gradle')).toContain(
      "applicationId 'app.hyssop.journal.dev'"
    );
  });

  test('handles the URL scheme of `npm run dev:phone`', () => {
    const { CFBundleURLTypes } = project.readPlist('ios/HyssopDev/Info.plist');
    expect(CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('exp+hyssop');
  });

  test.each(['ios', 'android'])('links no Firebase module on %s', async (platform) => {
    const libraries = await listLinkedLibraries(platform, profiles.development.env);
    expect(libraries.filter((name) => name.includes('firebase'))).toEqual([]);
  });
});
