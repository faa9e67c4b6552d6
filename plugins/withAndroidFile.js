const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Copies `sourceName` from this directory to `destinationPath` in the Android project. */
module.exports = (config, { sourceName, destinationPath }) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      fs.cpSync(path.join(__dirname, sourceName), path.join(platformProjectRoot, destinationPath));
      return modConfig;
    },
  ]);
