const UNLINKED = { platforms: { android: null, ios: null } };

// Native Firebase cannot be built without a project's files, and a development client has none.
const developmentOverrides = {
  '@react-native-firebase/app': UNLINKED,
  '@react-native-firebase/crashlytics': UNLINKED,
};

module.exports = {
  dependencies: process.env.APP_VARIANT === 'development' ? developmentOverrides : {},
};
