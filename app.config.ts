// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseBuildSettings } from './config/buildSettings';
import { BLOCKED_ANDROID_PERMISSIONS, PERMISSION_TEXTS } from './config/permissions';
import { PRIVACY_MANIFEST } from './config/privacyManifest';
import { version } from './package.json';

type PluginList = NonNullable<ExpoConfig['plugins']>;

const BRAND_COLOR = '#2B5CE7';

const settings = parseBuildSettings(process.env);
const releaseSettings = settings.APP_VARIANT === 'development' ? undefined : settings;
const isRelease = releaseSettings !== undefined;
// A development client is installed beside the store app, and cannot read its journal.
const applicationId = isRelease ? 'app.hyssop.journal' : 'app.hyssop.journal.dev';

const buildProperties = {
  android: {
    enableMinifyInReleaseBuilds: true,
    extraProguardRules: readFileSync(path.join(__dirname, 'config/proguard-rules.pro'), 'utf8'),
  },
  ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] },
};

const commonPlugins: PluginList = [
  // Mods run in reverse order, so these four are applied after the libraries' plugins.
  './config/plugins/withoutDeviceTransfer.ts',
  './config/plugins/withoutPushNotifications.ts',
  './config/plugins/withoutUrlCache.ts',
  './config/plugins/withR8Optimization.ts',
  [
    'expo-audio',
    { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: false },
  ],
  ['expo-build-properties', buildProperties],
  ['expo-dev-client', { addGeneratedScheme: !isRelease }],
  ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.faceId }],
  ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
  ['expo-speech-recognition', { speechRecognitionPermission: PERMISSION_TEXTS.speechRecognition }],
  [
    'expo-splash-screen',
    { image: './assets/images/mark.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
  ],
  ['expo-sqlite', { useSQLCipher: true, enableFTS: true }],
];

const crashlyticsPlugins: PluginList = [
  // With Swift Package Manager, version 26.4 looks for GoogleService-Info.plist in the wrong
  // directory and fails the build.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: isRelease ? 'Hyssop' : 'Hyssop Dev',
  slug: 'hyssop',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    googleServicesFile: releaseSettings?.GOOGLE_SERVICES_PLIST,
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: applicationId,
    googleServicesFile: releaseSettings?.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: isRelease ? [...commonPlugins, ...crashlyticsPlugins] : commonPlugins,
  extra: {
    eas: { projectId: settings.EAS_PROJECT_ID },
    contactEmail: releaseSettings?.HYSSOP_CONTACT_EMAIL,
    firebase: releaseSettings && {
      apiKey: releaseSettings.FIREBASE_API_KEY,
      appId: releaseSettings.FIREBASE_APP_ID,
      projectId: releaseSettings.FIREBASE_PROJECT_ID,
    },
  },
};

export default config;
