const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

async function writeRulesResource(modConfig) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
    modConfig.modRequest.projectRoot,
  );
  const exclusions = { exclude: STORAGE_DOMAINS.map(domain => ({ $: { domain, path: '.' } })) };
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
  });
  return modConfig;
}

function referenceRulesResource(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** From Android 12, `allowBackup="false"` no longer stops device-to-device transfer. These rules do. */
module.exports = function withDataExtractionRules(config) {
  const configWithResource = withDangerousMod(config, ['android', writeRulesResource]);
  return withAndroidManifest(configWithResource, referenceRulesResource);
};
