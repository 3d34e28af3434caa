import { ok } from 'neverthrow';

import { addPhotoCleanup } from '@/features/attachments/data/photo-cleanup';
import { attachPhoto } from '@/features/attachments/domain/attach-photo';
import { listPhotoIds } from '@/features/attachments/domain/photo-references';
import { restoreBackup } from '@/features/backup/domain/restore-backup';
import { commitWithPhotos } from '@/features/backup/domain/restore-photos';
import { undoArrival } from '@/features/challenges/domain/commands/arrival-commands';
import { deleteChallenge } from '@/features/challenges/domain/commands/challenge-commands';
import { createRecordCommand } from '@/features/challenges/domain/commands/command';
import { createChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { createDefaultSettings } from '@/features/stored-settings/domain/settings';

import { addPhotoIds } from '../../dev/samples/sample-photos';
import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { buildBackup, buildHistory, buildWalk } from '../support/builders';
import { createFakePhotoService } from '../support/fake-photo-service';
import {
  createMemoryStorage,
  createRecoveryContext,
  createRepository,
  listFaults,
  loadHistory,
} from '../support/memory-storage';

const OLD_ID = 'photo-yamanote-2';
const BYTES = Uint8Array.of(1);

const [walk] = addPhotoIds(
  [buildWalk({ legsDone: 2, legAgeSec: 10 })],
  ['yamanote-2']
);
const ginza = buildWalk({ lineId: 'ginza', legsDone: 1, status: 'paused' });
const backup = buildBackup(addPhotoIds([ginza], ['ginza-1']));

function createStorage(walks = [walk]) {
  return createMemoryStorage(buildStorageEntries(buildHistory(walks)));
}

/** Loads a store on `storage`, with the file of `OLD_ID`. */
async function openStore(storage) {
  const photos = createFakePhotoService({ [OLD_ID]: BYTES });
  const store = createChallengeStore(
    addPhotoCleanup(createRepository(storage), photos),
    () => ({ ...createRecoveryContext(), isLineLocked: () => false })
  );
  await store.getState().loadHistory();
  return { ...store.getState(), photos, createId: () => 'new' };
}

const OPERATIONS = [
  {
    name: 'adding a photo',
    runOperation: (app) => attachPhoto(walk.records[0], 'file:///a.jpg', app),
    writeCount: 2,
    expectedIds: ['new', OLD_ID],
  },
  {
    name: 'replacing a photo',
    runOperation: (app) => attachPhoto(walk.records[1], 'file:///a.jpg', app),
    writeCount: 2,
    expectedIds: ['new'],
  },
  {
    name: 'removing a photo',
    runOperation: (app) =>
      app.executeCommand(
        createRecordCommand(walk.records[1], { photoId: null })
      ),
    writeCount: 2,
    expectedIds: [],
  },
  {
    name: 'undoing an arrival',
    runOperation: (app) => app.executeCommand(undoArrival('yamanote')),
    writeCount: 3,
    expectedIds: [],
  },
  {
    name: 'deleting a challenge',
    runOperation: (app) => app.executeCommand(deleteChallenge('yamanote')),
    writeCount: 3,
    expectedIds: [],
  },
  {
    name: 'restoring a photo',
    runOperation: ({ photos, executeCommand }) =>
      commitWithPhotos({
        writes: new Map([['photo-ginza-1', async () => BYTES]]),
        photos,
        reportProgress: async () => {},
        commitHistory: () =>
          executeCommand((history) => ok(restoreBackup(history, backup))),
      }),
    writeCount: 3,
    expectedIds: ['photo-ginza-1', OLD_ID],
  },
];

// A failed cleanup is logged.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe.each(OPERATIONS)(
  '$name',
  ({ runOperation, writeCount, expectedIds }) => {
    it(`makes ${writeCount} writes`, async () => {
      const storage = createStorage();
      const app = await openStore(storage);
      storage.setFault(null);

      await runOperation(app);

      expect(storage.writtenKeys).toHaveLength(writeCount);
    });

    it('leaves the files that the new history names', async () => {
      const app = await openStore(createStorage());

      await runOperation(app);

      expect(Object.keys(app.photos.files).sort()).toEqual(expectedIds);
    });

    it('has the old and the new files at each storage write', async () => {
      const storage = createStorage();
      const app = await openStore(storage);
      const { setItem } = storage;
      const fileIdsByWrite = [];
      storage.setItem = async (key, value) => {
        fileIdsByWrite.push(await app.photos.listStoredIds());
        return setItem(key, value);
      };

      await runOperation(app);

      expect(fileIdsByWrite).toEqual(
        Array(writeCount).fill(new Set([OLD_ID, ...expectedIds]))
      );
    });

    it.each(listFaults(writeCount))(
      'keeps the files and their references equal after a $type at write $writeIndex',
      async (fault) => {
        const storage = createStorage();
        const app = await openStore(storage);
        storage.setFault(fault);

        const result = await runOperation(app);

        storage.setFault(null);
        const { walks } = await loadHistory(storage);
        const committedIds = result.isOk() ? expectedIds : [OLD_ID];
        expect(listPhotoIds(walks).sort()).toEqual(committedIds);
        expect(Object.keys(app.photos.files).sort()).toEqual(committedIds);
      }
    );
  }
);

describe('a photo file', () => {
  it('stays while another challenge names it', async () => {
    const records = [{ ...ginza.records[0], photoId: OLD_ID }];
    const app = await openStore(createStorage([walk, { ...ginza, records }]));

    await app.executeCommand(deleteChallenge('yamanote'));

    expect(Object.keys(app.photos.files)).toEqual([OLD_ID]);
  });

  it('stays after a command on empty storage', async () => {
    const app = await openStore(createMemoryStorage());

    await app.executeCommand(() => ok(buildHistory([ginza])));

    expect(Object.keys(app.photos.files)).toEqual([OLD_ID]);
  });

  it('stays after unreadable storage is replaced', async () => {
    const storage = createStorage();
    storage.values.challenges = '{';
    const app = await openStore(storage);

    await app.replaceUnreadableData(buildHistory([]));

    expect(Object.keys(app.photos.files)).toEqual([OLD_ID]);
  });

  it('stays after a snapshot that does not name it is restored', async () => {
    const storage = createStorage([ginza]);
    await (await openStore(storage)).saveSnapshot(createDefaultSettings('en'));

    const app = await openStore(
      createMemoryStorage({}, storage.documents.files)
    );

    expect(app.history.walks).toEqual([ginza]);
    expect(Object.keys(app.photos.files)).toEqual([OLD_ID]);
  });
});
