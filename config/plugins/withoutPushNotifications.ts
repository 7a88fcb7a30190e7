import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** The reminder is a local notification, but expo-notifications also sets up remote ones. */
const withoutPushNotifications: ConfigPlugin = (config) =>
  withoutMessagingRegistration(withoutPushEntitlement(config));

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

// Firebase Cloud Messaging would register the device at launch. It does not read firebase.json.
const withoutMessagingRegistration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false'
    );
    return modConfig;
  });

export default withoutPushNotifications;
