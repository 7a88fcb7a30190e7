export const PERMISSION_TEXTS = {
  faceId: 'Hyssop uses Face ID to check that it is you when you have turned on the app lock.',
  microphone:
    'Hyssop uses the microphone only while you dictate. Your voice is turned into text on this phone, and no recording is kept.',
  // On-device dictation never requests this permission. App Store Connect requires the text
  // because expo-speech-recognition links the API.
  speechRecognition: 'Hyssop turns what you dictate into text on this phone.',
};

// Declared by ShortcutBadger, a dependency of expo-notifications.
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/**
 * Permissions that Expo's template or a library declares and Hyssop does not use.
 * DETECT_SCREEN_CAPTURE must stay: without it, expo-screen-capture throws at launch on Android 14.
 */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...LAUNCHER_BADGE_PERMISSIONS,
];
