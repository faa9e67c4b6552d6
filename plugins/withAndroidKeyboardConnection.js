const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Connecting a hardware keyboard, such as a caliper, can change the `navigation` configuration.
 * Unless the activity declares that change, Android recreates it and an unsaved form is lost.
 */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
