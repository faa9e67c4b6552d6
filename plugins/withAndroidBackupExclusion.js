const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

function copyRules(config) {
  const { platformProjectRoot } = config.modRequest;
  fs.cpSync(
    path.join(__dirname, 'dataExtractionRules.xml'),
    path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
  );
  return config;
}

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** From Android 12, `allowBackup: false` no longer disables device-to-device transfer. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', copyRules]), referenceRules);
