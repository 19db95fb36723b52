const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Stops Android from mirroring rows in right-to-left languages, which drawings and drags would not
 * follow, and from restarting the app when a phone is folded or unfolded.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = activity.$['android:configChanges']?.split('|') ?? [];
    activity.$['android:configChanges'] = [...new Set([...handled, 'smallestScreenSize'])].join(
      '|'
    );
    return mod;
  });
