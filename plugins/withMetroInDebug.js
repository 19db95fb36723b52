const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/**
 * app.json blocks INTERNET for every Android build, which would cut debug builds off from Metro.
 * A build type's manifest outranks the main one, so this gives it back to debug builds alone.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        const sources = path.join(mod.modRequest.platformProjectRoot, 'app', 'src', buildType);
        const file = path.join(sources, 'AndroidManifest.xml');
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
        AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await AndroidConfig.Manifest.writeAndroidManifestAsync(file, manifest);
      }
      return mod;
    },
  ]);
