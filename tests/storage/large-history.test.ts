import { serializeBackup } from '@/features/backup/domain/backup-format';
import { mergeBackup } from '@/features/backup/domain/merge-backup';
import { parseBackup } from '@/features/backup/domain/parse-backup';
import { createEmptyHistory } from '@/features/challenges/domain/walk-history';

import { generateWalks } from '../../dev/samples/sample-history';
import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { buildHistory, buildWalk } from '../support/builders';
import { START_TIME } from '../support/clock';
import {
  createMemoryStorage,
  loadHistory,
  openRepository,
} from '../support/memory-storage';

it('gives back 12,000 legs after a backup, an erase and a restore', async () => {
  const walks = [
    ...generateWalks(11_999, 1, START_TIME),
    buildWalk({ legsDone: 1, status: 'paused' }),
  ];
  const history = buildHistory(walks, { 'yamanote-1': 'カレー 🍛' });
  const storage = createMemoryStorage(buildStorageEntries(history));
  const repository = openRepository(storage);

  const backupText = serializeBackup(await loadHistory(storage), START_TIME);
  await repository.save(history, createEmptyHistory());
  const erased = await loadHistory(storage);
  await repository.save(
    erased,
    mergeBackup(erased, parseBackup(backupText).value).value
  );

  expect(erased.walks).toEqual([]);
  expect(await loadHistory(storage)).toEqual(history);
});

it('refuses 16,000 legs and keeps what is stored', async () => {
  const history = buildHistory([buildWalk({ legsDone: 1 })]);
  const storage = createMemoryStorage(buildStorageEntries(history));
  const oversized = {
    ...history,
    walks: [...history.walks, ...generateWalks(16_000, 1, START_TIME)],
  };

  const result = await openRepository(storage).save(history, oversized);

  expect(result.error.code).toBe('storage_full');
  expect(await loadHistory(storage)).toEqual(history);
});
