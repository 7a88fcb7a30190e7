import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';

/** From Android 12, allowBackup="false" stops cloud backup but not device-to-device transfer. */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withRulesAttribute(withRulesResource(config));

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const fileName = `${RESOURCE_NAME}.xml`;
      await cp(
        path.join(__dirname, fileName),
        path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml', fileName)
      );
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

export default withoutDeviceTransfer;
