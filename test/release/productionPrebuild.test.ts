import plist from '@expo/plist';
import { PERMISSION_TEXTS } from '@/config/permissions';
import firebaseConfig from '@/firebase.json';
import {
  listLinkedLibraries,
  listMergedPermissions,
  readLibraryFiles,
} from './support/nativeLibraries';
import {
  generateNativeProject,
  PREBUILD_TIMEOUT_MS,
  writeGoogleServicesFiles,
} from './support/nativeProject';
import { RELEASE_ENVIRONMENT } from './support/releaseEnvironment';
import { createTemporaryDirectory } from './support/temporaryDirectory';

const directory = createTemporaryDirectory();
let project;

beforeAll(async () => {
  writeGoogleServicesFiles(directory);
  project = await generateNativeProject(directory, RELEASE_ENVIRONMENT);
}, PREBUILD_TIMEOUT_MS);

describe('Android', () => {
  test('SQLCipher is enabled', () => {
    expect(project.readText('android/gradle.properties')).toMatch(
      /^expo.sqlite.useSQLCipher=true$/m
    );
  });

  test('backup is disabled, and extraction rules apply from Android 12', () => {
    expect(project.androidApplication.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app storage', async (section) => {
    const document = await project.readXml(
      'android/app/src/main/res/xml/data_extraction_rules.xml'
    );
    const expectedExclusions = ['root', 'file', 'database', 'sharedpref', 'external'].map(
      (domain) => ({ $: { domain, path: '.' } })
    );
    expect(document['data-extraction-rules'][section]).toEqual([{ exclude: expectedExclusions }]);
  });

  test('only the permissions in use remain after merging the libraries’ manifests', async () => {
    expect(await listMergedPermissions(project.androidManifest)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  test('the app declares no background audio service', () => {
    expect(project.androidApplication.service).toBeUndefined();
  });

  test('R8 is enabled for release builds', () => {
    expect(project.readText('android/gradle.properties')).toMatch(
      /^android.enableMinifyInReleaseBuilds=true$/m
    );
    expect(project.readText('android/app/build.gradle')).toContain(
      'minifyEnabled enableMinifyInReleaseBuilds'
    );
  });

  test('R8 uses the default rules that allow optimization', () => {
    expect(project.readText('android/app/build.gradle').match(/proguardFiles .*/g)).toEqual([
      'proguardFiles getDefaultProguardFile("proguard-android-optimize.txt"), "proguard-rules.pro"',
    ]);
  });

  test('the app’s R8 rules remove Log.d', () => {
    const rules = project.readText('android/app/proguard-rules.pro');
    expect(rules).toMatch(/^-assumenosideeffects class android.util.Log \{[^}]* d\(\.\.\.\);/m);
    expect(rules).not.toContain('-dontoptimize');
  });

  test('the speech service logs transcripts only through Log.d', () => {
    const [source] = readLibraryFiles(
      'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt'
    );
    expect(new Set(source.match(/\b(Log\.\w+|println)(?=\()/g))).toEqual(new Set(['Log.d']));
  });

  test('the Crashlytics Gradle plugin is applied', () => {
    expect(project.readText('android/app/build.gradle')).toContain(
      'com.google.firebase.crashlytics'
    );
  });

  test('Firebase Cloud Messaging does not register the device', () => {
    expect(project.androidApplication['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });
});

describe('iOS', () => {
  const readInfoPlist = () => project.readPlist('ios/Hyssop/Info.plist');
  const readPrivacyManifest = () => project.readPlist('ios/Hyssop/PrivacyInfo.xcprivacy');
  const readPodProperties = () => JSON.parse(project.readText('ios/Podfile.properties.json'));
  const listApiReasons = (privacyManifest) =>
    privacyManifest.NSPrivacyAccessedAPITypes.flatMap((api) =>
      api.NSPrivacyAccessedAPITypeReasons.map((code) => `${api.NSPrivacyAccessedAPIType} ${code}`)
    );

  test('SQLCipher is enabled', () => {
    expect(readPodProperties()['expo.sqlite.useSQLCipher']).toBe('true');
  });

  test('only the permissions in use have a purpose string', () => {
    const purposeStrings = Object.entries(readInfoPlist()).filter(([key]) =>
      key.endsWith('UsageDescription')
    );
    expect(Object.fromEntries(purposeStrings)).toEqual({
      NSFaceIDUsageDescription: PERMISSION_TEXTS.faceId,
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
      NSMicrophoneUsageDescription: PERMISSION_TEXTS.microphone,
      NSSpeechRecognitionUsageDescription: PERMISSION_TEXTS.speechRecognition,
    });
  });

  test('a build phase removes the dev launcher’s local network permission', () => {
    expect(project.readText('ios/Hyssop.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release'
    );
  });

  test.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('%s is not set', (key) => {
    expect(Object.keys(readInfoPlist())).not.toContain(key);
  });

  test('the app has no entitlements', () => {
    expect(project.readPlist('ios/Hyssop/Hyssop.entitlements')).toEqual({});
  });

  test('the privacy manifest declares no tracking', () => {
    expect(readPrivacyManifest().NSPrivacyTracking).toBe(false);
  });

  test.each(['UserID', 'OtherUserContent', 'CrashData'])(
    'the privacy manifest declares the collection of %s',
    (dataType) => {
      const declaredTypes = readPrivacyManifest().NSPrivacyCollectedDataTypes.map(
        (declaration) => declaration.NSPrivacyCollectedDataType
      );
      expect(declaredTypes).toContain(`NSPrivacyCollectedDataType${dataType}`);
    }
  );

  test('the privacy manifest repeats the API reasons of the libraries', () => {
    const libraryReasons = readLibraryFiles('ios/PrivacyInfo.xcprivacy').flatMap((contents) =>
      listApiReasons(plist.parse(contents))
    );
    expect(libraryReasons).not.toEqual([]);
    expect(listApiReasons(readPrivacyManifest())).toEqual(expect.arrayContaining(libraryReasons));
  });

  test('the URL cache is disabled before React Native starts', () => {
    expect(project.readText('ios/Hyssop/AppDelegate.swift')).toMatch(
      /URLCache.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0.*startReactNative/s
    );
  });

  test('Firebase is configured at launch', () => {
    expect(project.readText('ios/Hyssop/AppDelegate.swift')).toContain('FirebaseApp.configure()');
  });

  test('Firebase is installed from CocoaPods as static frameworks', () => {
    expect(project.readText('ios/Podfile')).toContain('$RNFirebaseDisableSPM = true');
    expect(readPodProperties()['ios.useFrameworks']).toBe('static');
  });
});

test.each(['ios', 'android'])('Crashlytics is the only Firebase module on %s', async (platform) => {
  const libraries = await listLinkedLibraries(platform, RELEASE_ENVIRONMENT);
  expect(libraries.filter((name) => name.includes('firebase'))).toEqual([
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
  ]);
});

test('Firebase data collection is disabled except for Crashlytics', () => {
  expect(firebaseConfig['react-native']).toMatchObject({
    app_data_collection_default_enabled: false,
    crashlytics_auto_collection_enabled: true,
  });
});
