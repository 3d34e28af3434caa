const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

/** The `file` domain is `Paths.document` of expo-file-system. */
const EXCLUDE_PHOTOS = '<exclude domain="file" path="photos" />';

/** Android 11 and earlier. */
const FULL_BACKUP_CONTENT = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  ${EXCLUDE_PHOTOS}
</full-backup-content>
`;

/** Android 12 and later. A device-to-device transfer still includes the photos. */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${EXCLUDE_PHOTOS}
  </cloud-backup>
</data-extraction-rules>
`;

async function writeRuleFiles(modConfig) {
  const xmlDirectory = path.join(
    modConfig.modRequest.platformProjectRoot,
    'app/src/main/res/xml'
  );
  await mkdir(xmlDirectory, { recursive: true });
  await writeFile(
    path.join(xmlDirectory, 'full_backup_content.xml'),
    FULL_BACKUP_CONTENT
  );
  await writeFile(
    path.join(xmlDirectory, 'data_extraction_rules.xml'),
    DATA_EXTRACTION_RULES
  );
  return modConfig;
}

function setRuleAttributes(modConfig) {
  const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(
    modConfig.modResults
  );
  attributes['android:fullBackupContent'] = '@xml/full_backup_content';
  attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return modConfig;
}

/**
 * Excludes the photos from Auto Backup, which uploads nothing above 25 MB. The
 * rules have no `<include>`, so all other data stays included, such as the
 * AsyncStorage database and the `snapshots` directory.
 */
module.exports = function withAndroidBackupRules(config) {
  const configWithFiles = withDangerousMod(config, ['android', writeRuleFiles]);
  return withAndroidManifest(configWithFiles, setRuleAttributes);
};
