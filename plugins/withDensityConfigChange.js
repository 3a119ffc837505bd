const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A foldable's displays can differ in density; without this entry, Android recreates the activity on unfolding. */
module.exports = function withDensityConfigChange(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set([...attributes['android:configChanges'].split('|'), 'density']);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
};
