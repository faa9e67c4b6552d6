const withAndroidFile = require('./withAndroidFile');

/** Removes INTERNET from release builds. `blockedPermissions` would cut debug builds off Metro. */
module.exports = (config) =>
  withAndroidFile(config, {
    sourceName: 'releaseManifest.xml',
    destinationPath: 'app/src/release/AndroidManifest.xml',
  });
