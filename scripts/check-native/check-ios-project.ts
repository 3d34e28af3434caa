import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { containsJapanese } from '@/core/theme/typography';

import { checkEqual, reportCheck } from '../report-check';

const EXPECTED_INFO_VALUES = {
  CFBundleLocalizations: ['en', 'ja'],
  ITSAppUsesNonExemptEncryption: false,
  RCTAsyncStorageExcludeFromBackup: false,
  // Without a scene manifest, a build with the iOS 27 SDK crashes at launch.
  UIApplicationSceneManifest: {
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {
          UISceneConfigurationName: 'Default Configuration',
          UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
        },
      ],
    },
  },
  UIBackgroundModes: undefined,
};

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // Never requested, but required because expo-image-picker links PhotoKit.
  'NSPhotoLibraryUsageDescription',
];

function readPlist(filePath: string): Record<string, unknown> {
  return plist.parse(readFileSync(filePath, 'utf8'));
}

/** @returns an empty string if `locale` has no value for `key`. */
function readLocalizedText(
  appDirectory: string,
  locale: string,
  key: string
): string {
  const strings = readFileSync(
    path.join(appDirectory, `Supporting/${locale}.lproj/InfoPlist.strings`),
    'utf8'
  );
  return new RegExp(`^${key} = "(.*)";$`, 'm').exec(strings)?.[1] ?? '';
}

function checkUsageText(appDirectory: string, key: string): void {
  const englishText = readLocalizedText(appDirectory, 'en', key);
  const japaneseText = readLocalizedText(appDirectory, 'ja', key);
  reportCheck(
    `${key} in English: "${englishText}"`,
    englishText !== '' && !containsJapanese(englishText)
  );
  reportCheck(
    `${key} in Japanese: "${japaneseText}"`,
    containsJapanese(japaneseText)
  );
}

/** @param appDirectory The generated directory that contains `Info.plist`. */
export function checkIosProject(appDirectory: string): void {
  const infoPlist = readPlist(path.join(appDirectory, 'Info.plist'));
  for (const [key, expectedValue] of Object.entries(EXPECTED_INFO_VALUES)) {
    checkEqual(`Info.plist: ${key}`, infoPlist[key], expectedValue);
  }

  checkEqual(
    `iOS permissions: only ${EXPECTED_USAGE_KEYS.join(', ')}`,
    Object.keys(infoPlist)
      .filter((key) => key.includes('UsageDescription'))
      .sort(),
    EXPECTED_USAGE_KEYS
  );
  for (const key of EXPECTED_USAGE_KEYS) checkUsageText(appDirectory, key);

  checkEqual(
    'iOS entitlements: none',
    readPlist(path.join(appDirectory, 'Hitoeki.entitlements')),
    {}
  );
}
