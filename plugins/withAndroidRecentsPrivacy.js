const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const DISABLE_RECENTS_SCREENSHOT = `
    if (android.os.Build.VERSION.SDK_INT >= 33) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/** Android captures the app switcher's image before JavaScript can render a cover. */
module.exports = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'arcada-recents-privacy',
      src: modConfig.modResults.contents,
      newSrc: DISABLE_RECENTS_SCREENSHOT,
      anchor: /super\.onCreate\(null\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
