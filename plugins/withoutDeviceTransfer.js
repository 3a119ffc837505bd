const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

async function writeRulesFile(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'data_extraction_rules.xml'), RULES_XML);
  return config;
}

/** From Android 12, allowBackup=false does not cover device-to-device transfer; dataExtractionRules does. */
module.exports = function withoutDeviceTransfer(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRulesFile]), (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$;
    attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
};
