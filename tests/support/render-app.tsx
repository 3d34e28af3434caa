import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/bootstrap/app-providers';
import { PRODUCT_IDS } from '@/features/billing/domain/products';

import { createFakeBilling } from '../../dev/fakeBilling';
import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { advanceTime } from './actions';
import { buildHistory } from './builders';
import { getTimestamp } from './clock';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakeNotificationService } from './fake-notification-service';
import { createFakePhotoService } from './fake-photo-service';
import { createMemoryDocuments } from './memory-storage';

function createServices(
  billing = createFakeBilling(),
  photoFiles = {},
  notifications = createFakeNotificationService()
) {
  const files = {
    shareText: jest.fn(async () => {}),
    streamedFiles: [],
    shareStream: jest.fn(async ({ name, mimeType, writeContent }) => {
      const chunks = [];
      await writeContent((bytes) => chunks.push(Buffer.from(bytes)));
      files.streamedFiles.push({
        name,
        mimeType,
        bytes: Buffer.concat(chunks),
      });
    }),
    shareMessage: jest.fn(async () => {}),
    shareViewImage: jest.fn(async () => {}),
    pickFile: jest.fn(async () => null),
    deleteCachedFiles: jest.fn(async () => {}),
  };
  return {
    billing,
    files,
    photos: createFakePhotoService(photoFiles),
    documents: createMemoryDocuments(),
    dateTimePicker: FakeDateTimePicker,
    notifications,
  };
}

/** Starts the app on whatever storage holds. */
export async function launchApp(services = createServices(), path = '/') {
  renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await advanceTime(0);
  await advanceTime(0);
  return services;
}

/**
 * Seeds storage and starts the app. By default the tutorial is done, the timer
 * reminder has been offered, and all lines are unlocked.
 */
export async function renderApp({
  path = '/',
  walks = [],
  notes = {},
  photoFiles = {},
  settings = {},
  storage = {},
  notifications = createFakeNotificationService(),
  isUnlocked = true,
  billing = createFakeBilling({
    purchasedProductId: isUnlocked ? PRODUCT_IDS.oneTime : null,
  }),
} = {}) {
  const entries = buildStorageEntries(buildHistory(walks, notes), {
    entitlementActive: isUnlocked,
    entitlementCheckedAt: getTimestamp(),
    hasOfferedTimerReminder: true,
    ...settings,
  });
  await AsyncStorage.multiSet(Object.entries({ ...entries, ...storage }));
  return launchApp(createServices(billing, photoFiles, notifications), path);
}

/** Force-quits the app, and starts it again after `closedSec`. */
export async function relaunchApp(services, closedSec = 0) {
  screen.unmount();
  jest.setSystemTime(Date.now() + closedSec * 1000);
  await launchApp(services);
}
