import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const TEMPLATE_RULES_FILE = 'proguard-android.txt';
const OPTIMIZING_RULES_FILE = 'proguard-android-optimize.txt';

/** The template's default rules include -dontoptimize, which disables the removal of log calls. */
const withR8Optimization: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    const buildGradle = modConfig.modResults;
    buildGradle.contents = buildGradle.contents.replace(TEMPLATE_RULES_FILE, OPTIMIZING_RULES_FILE);
    if (!buildGradle.contents.includes(OPTIMIZING_RULES_FILE)) {
      throw new Error(`${buildGradle.path} has no reference to ${TEMPLATE_RULES_FILE} to replace`);
    }
    return modConfig;
  });

export default withR8Optimization;
