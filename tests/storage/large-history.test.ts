import { saveNote } from '@/features/attachments/domain/note-commands';
import { parseBackup } from '@/features/backup/domain/parse-backup';
import { restoreBackup } from '@/features/backup/domain/restore-backup';
import { serializeBackup } from '@/features/backup/domain/serialize-backup';

import { generateWalks } from '../../dev/samples/sample-history';
import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { buildHistory, buildWalk, runCommand } from '../support/builders';
import { START_TIME } from '../support/clock';
import {
  createMemoryStorage,
  loadHistory,
  openRepository,
} from '../support/memory-storage';

it('restores 12,000 legs from a backup after an erase', async () => {
  const walks = [
    ...generateWalks(11_999, 1, START_TIME),
    buildWalk({ legsDone: 1, status: 'paused' }),
  ];
  const history = buildHistory(walks, { 'yamanote-1': 'カレー 🍛' });
  const storage = createMemoryStorage(buildStorageEntries(history));
  const { repository, outcome } = await openRepository(storage);
  const backupText = serializeBackup(outcome.history, START_TIME);
  await repository.erase();
  const erasedHistory = await loadHistory(storage);

  await repository.save(
    restoreBackup(erasedHistory, parseBackup(backupText).value)
  );

  expect(erasedHistory.walks).toEqual([]);
  expect(await loadHistory(storage)).toEqual(history);
});

it('refuses 20,000 legs and keeps what is stored', async () => {
  const history = buildHistory([buildWalk({ legsDone: 1 })]);
  const storage = createMemoryStorage(buildStorageEntries(history));
  const { repository } = await openRepository(storage);
  const walks = [...history.walks, ...generateWalks(20_000, 1, START_TIME)];

  const result = await repository.save({ ...history, walks });

  expect(result.error.code).toBe('storage_full');
  expect(await loadHistory(storage)).toEqual(history);
});

it('removes a note beside a photo from a full arrivalNotes key', async () => {
  const { challenge, records } = buildWalk({ legsDone: 1 });
  const buildEntries = (noteLength) => {
    const record = {
      ...records[0],
      note: 'a'.repeat(noteLength),
      photoId: 'photo-1',
    };
    return buildStorageEntries(
      buildHistory([{ challenge, records: [record] }])
    );
  };
  const storage = createMemoryStorage(
    buildEntries(2_000_000 - buildEntries(0).arrivalNotes.length)
  );
  const { repository, outcome } = await openRepository(storage);

  await repository.save(
    runCommand(outcome.history, saveNote(records[0], '')).value
  );

  expect((await loadHistory(storage)).walks[0].records).toMatchObject([
    { note: null, photoId: 'photo-1' },
  ]);
});
