import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { checkEqual, reportCheck } from '../report-check';
import { listLibraryManifests } from './list-library-manifests';
import { MAVEN_PERMISSIONS } from './maven-permissions';

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

/** `docs/releasing.md` gives the purpose of each. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

const EXPECTED_APPLICATION_ATTRIBUTES = {
  'android:allowBackup': 'true',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
  'android:fullBackupContent': '@xml/full_backup_content',
};

/** Without an `<include>`, the database and the snapshots stay in the backup. */
const EXCLUDE_ONLY_PHOTOS = {
  exclude: [{ $: { domain: 'file', path: 'photos' } }],
};

const EXPECTED_BACKUP_RULES = {
  'data_extraction_rules.xml': {
    'data-extraction-rules': { 'cloud-backup': [EXCLUDE_ONLY_PHOTOS] },
  },
  'full_backup_content.xml': { 'full-backup-content': EXCLUDE_ONLY_PHOTOS },
};

/** Lists the permissions of the app and its libraries, less the blocked ones. */
async function listMergedPermissions(
  appManifest: AndroidConfig.Manifest.AndroidManifest
): Promise<string[]> {
  const libraryManifests = await Promise.all(
    listLibraryManifests().map(readAndroidManifestAsync)
  );
  const declaredNames = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ])
    .map((element) => element.$['android:name']);
  const mavenNames = Object.values(MAVEN_PERMISSIONS).flat();
  const blockedNames = (appManifest.manifest['uses-permission'] ?? [])
    .filter((element) => element.$['tools:node'] === 'remove')
    .map((element) => element.$['android:name']);

  return [...new Set([...declaredNames, ...mavenNames])]
    .filter((name) => !blockedNames.includes(name))
    .sort();
}

/** @param appDirectory The generated directory that contains the main manifest. */
export async function checkAndroidProject(appDirectory: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(
    path.join(appDirectory, 'AndroidManifest.xml')
  );
  checkEqual(
    `Android permissions: only ${EXPECTED_PERMISSIONS.join(', ')}`,
    await listMergedPermissions(manifest),
    EXPECTED_PERMISSIONS
  );

  const { $: attributes } = getMainApplicationOrThrow(manifest);
  for (const [name, expectedValue] of Object.entries(
    EXPECTED_APPLICATION_ATTRIBUTES
  )) {
    checkEqual(`AndroidManifest.xml: ${name}`, attributes[name], expectedValue);
  }

  for (const [fileName, expectedRules] of Object.entries(
    EXPECTED_BACKUP_RULES
  )) {
    const rules = await XML.readXMLAsync({
      path: path.join(appDirectory, 'res/xml', fileName),
    });
    checkEqual(`${fileName}: excludes only photos`, rules, expectedRules);
  }

  reportCheck(
    'Android notification icon',
    existsSync(
      path.join(appDirectory, 'res/drawable-xxxhdpi/notification_icon.png')
    )
  );
}
