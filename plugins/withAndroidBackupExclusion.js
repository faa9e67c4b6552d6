const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** From Android 12, `allowBackup: false` no longer disables device-to-device transfer. */
module.exports = (config) =>
  withAndroidFile(withAndroidManifest(config, referenceRules), {
    sourceName: 'dataExtractionRules.xml',
    destinationPath: 'app/src/main/res/xml/data_extraction_rules.xml',
  });
