import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { createJsonStorage } from '@/core/storage/json-storage';
import { serializeBackup } from '@/features/backup/domain/serialize-backup';
import { createSettingsRepository } from '@/features/stored-settings/data/stored-settings-repository';

import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { pressButtons, setPickedFile } from '../support/actions';
import { START_TIME } from '../support/clock';
import { createMemoryStorage, loadHistory } from '../support/memory-storage';
import { launchApp, renderApp } from '../support/render-app';
import { readStoredHistory } from '../support/storage';

// A `storage-` or `backup-` fixture never changes: each later version must open it.

function readFixture(name) {
  return JSON.parse(readFileSync(`tests/fixtures/${name}.json`, 'utf8'));
}

function readStorageEntries(name) {
  return Object.entries(readFixture(name)).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
}

async function launchFromFixture(name) {
  await AsyncStorage.multiSet(readStorageEntries(name));
  await launchApp();
}

async function restoreFixture(name) {
  setPickedFile(
    await renderApp({ path: '/settings' }),
    JSON.stringify(readFixture(name))
  );
  await pressButtons('Restore from a backup', 'Restore');
}

it.each([1, 2])('opens format %i storage whole', async (version) => {
  await launchFromFixture(`storage-v${version}`);

  expect(await readStoredHistory()).toEqual(
    readFixture(`expected-history-v${version}`)
  );
});

it.each([1, 2])('reads every setting of format %i storage', async (version) => {
  const storage = createMemoryStorage(
    Object.fromEntries(readStorageEntries(`storage-v${version}`))
  );

  const result = await createSettingsRepository(
    createJsonStorage(storage),
    async () => null
  ).load();

  expect({ schemaVersion: 1, ...result.value }).toEqual(
    readFixture(`storage-v${version}`).settings
  );
});

it('continues the timer of format 1 storage', async () => {
  await launchFromFixture('storage-v1');

  expect(screen.getByText('9:50')).toBeOnTheScreen();
});

it('restores a format 1 backup whole, as of its exportedAt', async () => {
  const expectedHistory = readFixture('expected-history-v1');
  const { exportedAt } = readFixture('backup-v1');
  for (const { challenge } of expectedHistory.walks)
    challenge.updatedAt = exportedAt;
  Object.assign(expectedHistory.walks[2].challenge, {
    status: 'paused',
    pausedAt: exportedAt,
  });

  await restoreFixture('backup-v1');

  expect(await readStoredHistory()).toEqual(expectedHistory);
});

it('restores a format 2 backup whole', async () => {
  await restoreFixture('backup-v2');

  expect(await readStoredHistory()).toEqual(readFixture('expected-history-v2'));
});

it('writes a backup in format 2', () => {
  const text = serializeBackup(readFixture('expected-history-v2'), START_TIME);

  expect(JSON.parse(text)).toEqual(readFixture('backup-v2'));
});

it('stores every field', async () => {
  const history = readFixture('expected-history-v2');

  const storage = createMemoryStorage(buildStorageEntries(history));

  expect(await loadHistory(storage)).toEqual(history);
});
