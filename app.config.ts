import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BRAND_COLOR = '#2B5CE7';

const config: ExpoConfig = {
  name: 'Hyssop',
  slug: 'hyssop',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: 'app.hyssop.journal' },
  android: {
    package: 'app.hyssop.journal',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    [
      'expo-splash-screen',
      { image: './assets/images/mark.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: {
    contactEmail: process.env.HYSSOP_CONTACT_EMAIL,
    firebase: {
      apiKey: process.env.FIREBASE_API_KEY,
      appId: process.env.FIREBASE_APP_ID,
      projectId: process.env.FIREBASE_PROJECT_ID,
    },
  },
};

export default config;
