const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET_PERMISSION = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

async function addInternetPermission(manifestPath) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  manifest['uses-permission'] = [
    ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== INTERNET_PERMISSION),
    // A build type's manifest has priority, so "replace" overrides the main manifest's "remove".
    { $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, { manifest });
}

/** Lets debug builds reach Metro, although `android.blockedPermissions` removes INTERNET. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async modConfig => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};
