import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { darkColors, lightColors } from '@/core/theme/colors';

import { expo } from '../app.json';
import devConfig from '../dev/app.config';

const PNG_COLOR_TYPE_RGB = 2;

function getPluginOptions(pluginName) {
  return expo.plugins.find((plugin) => plugin[0] === pluginName)[1];
}

function listMissingFiles(config, projectRoot) {
  return JSON.stringify(config)
    .match(/[^"]+\.(png|json|js)/g)
    .filter((filePath) => !existsSync(path.resolve(projectRoot, filePath)));
}

function readPngHeader(filePath) {
  const png = readFileSync(filePath);
  return {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  };
}

it('uses the same identifier in both stores', () => {
  expect(expo.ios.bundleIdentifier).toBe('app.hitoeki');
  expect(expo.android.package).toBe('app.hitoeki');
});

it.each([
  ['en', 'Hitoeki'],
  ['ja', 'ひと駅'],
])('sets the display name for locale %s to %s', (locale, expectedName) => {
  const strings = JSON.parse(readFileSync(expo.locales[locale], 'utf8'));

  expect(strings).toMatchObject({
    ios: { CFBundleDisplayName: expectedName },
    android: { app_name: expectedName },
  });
});

it('includes app data in the device backup', () => {
  expect(expo.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(expo.android.allowBackup).toBe(true);
});

it.each([
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
])('blocks the unused default permission %s', (permission) => {
  expect(expo.android.blockedPermissions).toContain(permission);
});

it('uses the English permission texts for unsupported locales', () => {
  const { ios } = JSON.parse(readFileSync(expo.locales.en, 'utf8'));

  expect(getPluginOptions('expo-image-picker')).toMatchObject({
    cameraPermission: ios.NSCameraUsageDescription,
    photosPermission: ios.NSPhotoLibraryUsageDescription,
  });
});

it('declares no tracking and no data collection', () => {
  expect(expo.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

it('matches the splash backgrounds to the theme', () => {
  expect(getPluginOptions('expo-splash-screen')).toMatchObject({
    backgroundColor: lightColors.background,
    dark: { backgroundColor: darkColors.background },
  });
});

it('has a 1024 px icon without an alpha channel', () => {
  expect(readPngHeader(expo.icon)).toEqual({
    width: 1024,
    height: 1024,
    colorType: PNG_COLOR_TYPE_RGB,
  });
});

it('resolves every asset and plugin path from the production root', () => {
  expect(listMissingFiles(expo, '.')).toEqual([]);
});

it('resolves every asset and plugin path from the dev root', () => {
  expect(listMissingFiles(devConfig, 'dev')).toEqual([]);
});
