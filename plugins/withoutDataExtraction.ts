import { cp } from 'node:fs/promises';
import path from 'node:path';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const fileName = `${RESOURCE_NAME}.xml`;
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await cp(path.join(__dirname, fileName), path.join(outputDirectory, fileName));
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup="false"` does not prevent a device-to-device transfer; these rules do. */
const withoutDataExtraction: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesResource(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });

export default withoutDataExtraction;
