import { saveNote } from '@/features/attachments/domain/note-commands';
import {
  recordArrival,
  undoArrival,
} from '@/features/challenges/domain/commands/arrival-commands';
import { deleteChallenge } from '@/features/challenges/domain/commands/challenge-commands';
import { createDefaultSettings } from '@/features/stored-settings/domain/settings';

import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { buildHistory, buildWalk, runCommand } from '../support/builders';
import {
  createMemoryStorage,
  listFaults,
  loadHistory,
  openRepository,
} from '../support/memory-storage';
import { ENTRIES, HISTORY, KEYS, openRecovery } from './damaged-storage';

const SETTINGS = createDefaultSettings('en');

async function createStorageWithSnapshot(history = HISTORY) {
  const storage = createMemoryStorage(buildStorageEntries(history));
  const { repository } = await openRepository(storage);
  await repository.saveSnapshot(SETTINGS);
  return { storage, repository };
}

it.each(KEYS)(
  'restores the history after each truncation of %s',
  async (key) => {
    const { files } = (await createStorageWithSnapshot()).storage.documents;
    const historyTexts = new Set();

    for (let length = 0; length < ENTRIES[key].length; length += 1) {
      const entries = { ...ENTRIES, [key]: ENTRIES[key].slice(0, length) };
      historyTexts.add(
        JSON.stringify(await loadHistory(createMemoryStorage(entries, files)))
      );
    }

    expect([...historyTexts].map((text) => JSON.parse(text))).toEqual([
      HISTORY,
    ]);
  }
);

it.each([
  [['challenges']],
  [['segmentRecords']],
  [['arrivalNotes']],
  [['challenges', 'segmentRecords']],
  [['challenges', 'arrivalNotes']],
  [['segmentRecords', 'arrivalNotes']],
  [KEYS],
])('stores the history again after the loss of %j', async (keys) => {
  const { storage } = await createStorageWithSnapshot();
  for (const key of keys) delete storage.values[key];

  await openRepository(storage);

  expect(await loadHistory(createMemoryStorage(storage.values))).toEqual(
    HISTORY
  );
});

it.each(listFaults(3))(
  'is restored again after a $type at write $writeIndex',
  async (fault) => {
    const { storage } = await createStorageWithSnapshot();
    storage.values = {};
    storage.setFault(fault);
    await openRepository(storage);
    storage.setFault(null);

    expect(storage.hasFaulted).toBe(true);
    expect(await loadHistory(storage)).toEqual(HISTORY);
  }
);

it.each(['snapshots/first.txt', 'snapshots/second.txt'])(
  'ignores %s if its checksum is wrong',
  async (path) => {
    const { files } = (await createStorageWithSnapshot()).storage.documents;
    const damagedFiles = {
      ...files,
      [path]: files[path].replace(',600,', ',601,'),
    };

    expect(await loadHistory(createMemoryStorage({}, damagedFiles))).toEqual(
      HISTORY
    );
  }
);

describe.each([
  [0, 0],
  [0, 1],
  [1, 0],
  [1, 1],
])(
  'after a snapshot fails at write %i and the next at write %i',
  (...writeIndexes) => {
    async function saveTruncatedSnapshot(
      { documents },
      repository,
      writeIndex
    ) {
      let writeCount = 0;
      documents.writeText = async (path, text) => {
        const isRejected = writeCount++ === writeIndex;
        documents.files[path] = isRejected ? text.slice(0, -1) : text;
        if (isRejected) throw new Error('disk full');
      };
      expect((await repository.saveSnapshot(SETTINGS)).isErr()).toBe(true);
    }

    it('keeps a valid file within one launch', async () => {
      const { storage, repository } = await createStorageWithSnapshot();

      for (const writeIndex of writeIndexes)
        await saveTruncatedSnapshot(storage, repository, writeIndex);

      expect(
        await loadHistory(createMemoryStorage({}, storage.documents.files))
      ).toEqual(HISTORY);
    });

    it('keeps a valid file across launches', async () => {
      const { storage } = await createStorageWithSnapshot();

      for (const writeIndex of writeIndexes) {
        const { repository } = await openRepository(storage);
        await saveTruncatedSnapshot(storage, repository, writeIndex);
      }

      expect(
        await loadHistory(createMemoryStorage({}, storage.documents.files))
      ).toEqual(HISTORY);
    });
  }
);

describe('a snapshot that is one change behind', () => {
  const walk = buildWalk({ legsDone: 2, legAgeSec: 40 });
  const history = buildHistory([walk], { 'yamanote-1': 'Curry' });

  async function loadAfterChange(command, lostKey) {
    const { storage, repository } = await createStorageWithSnapshot(history);
    const nextHistory = runCommand(history, command)._unsafeUnwrap();
    await repository.save(nextHistory);
    delete storage.values[lostKey];
    return { nextHistory, loadedHistory: await loadHistory(storage) };
  }

  it.each([
    ['arrival', recordArrival(walk.challenge), 'arrivalNotes'],
    ['undo', undoArrival('yamanote'), 'arrivalNotes'],
    ['note edit', saveNote(walk.records[0], 'Books'), 'segmentRecords'],
    ['note removal', saveNote(walk.records[0], ''), 'segmentRecords'],
  ])('keeps the newer %s', async (_name, command, lostKey) => {
    const { nextHistory, loadedHistory } = await loadAfterChange(
      command,
      lostKey
    );

    expect(loadedHistory).toEqual(nextHistory);
  });

  it('keeps the newer record of a lost challenge', async () => {
    const { nextHistory, loadedHistory } = await loadAfterChange(
      recordArrival(walk.challenge),
      'challenges'
    );

    expect(loadedHistory.walks[0].records).toEqual(
      nextHistory.walks[0].records
    );
  });

  it('keeps a newer note in the damaged text if both other keys are lost', async () => {
    const { storage, repository } = await createStorageWithSnapshot(history);
    await repository.save(
      runCommand(history, saveNote(walk.records[0], 'Books')).value
    );
    storage.values = { arrivalNotes: storage.values.arrivalNotes };

    const session = await openRepository(storage);

    expect(await session.repository.readDamagedText()).toContain('Books');
  });

  it('estimates the newest leg if its record is lost', async () => {
    const { loadedHistory } = await loadAfterChange(
      recordArrival(walk.challenge),
      'segmentRecords'
    );

    expect(loadedHistory.walks[0].records).toMatchObject([
      { id: 'yamanote-1' },
      { id: 'yamanote-2' },
      { timeSource: 'recovery', arrivedAt: '2027-01-09T03:00:00.000Z' },
    ]);
  });
});

it('restores a commit that storage has lost', async () => {
  const walk = buildWalk({ legsDone: 5 });
  const history = buildHistory([walk]);
  const { storage, repository } = await createStorageWithSnapshot(history);
  const { challenges } = storage.values;
  await repository.save(
    runCommand(history, recordArrival(walk.challenge)).value
  );
  await repository.saveSnapshot(SETTINGS);

  storage.values.challenges = challenges;

  expect((await loadHistory(storage)).walks[0].records).toHaveLength(6);
});

describe('after a rejected read', () => {
  async function createLockedStorage() {
    const { storage } = await createStorageWithSnapshot();
    storage.getItem = () => Promise.reject(new Error('device locked'));
    return storage;
  }

  it('writes nothing', async () => {
    const storage = await createLockedStorage();

    const { outcome } = await openRepository(storage);

    expect(outcome.data.cause).toBe('readRejected');
    expect(storage.writtenKeys).toEqual([]);
  });

  it('offers the snapshot', async () => {
    const { plan } = await openRecovery(await createLockedStorage());

    expect(plan.history).toEqual(HISTORY);
  });
});

it('does not treat empty storage as a fresh install if the snapshot is unreadable', async () => {
  const storage = createMemoryStorage();
  storage.documents.readText = () => Promise.reject(new Error('device locked'));

  const { outcome } = await openRepository(storage);

  expect(outcome.data.cause).toBe('readRejected');
  expect(storage.writtenKeys).toEqual([]);
});

it.each(KEYS)('does not replace %s of a newer schemaVersion', async (key) => {
  const { storage } = await createStorageWithSnapshot();
  storage.values[key] = '{"schemaVersion":3}';

  const { outcome } = await openRepository(storage);

  expect(outcome.data.cause).toBe('tooNew');
  expect(storage.writtenKeys).toEqual([]);
});

describe('the rows of a deleted challenge', () => {
  async function deleteGinza() {
    const { storage, repository } = await createStorageWithSnapshot();
    await repository.save(runCommand(HISTORY, deleteChallenge('ginza')).value);
    return { storage, repository };
  }

  it('are removed with one write per key', async () => {
    const { storage } = await deleteGinza();

    expect(storage.writtenKeys).toEqual([
      'segmentRecords',
      'arrivalNotes',
      'challenges',
    ]);
  });

  it('are purged with the next snapshot', async () => {
    const { storage, repository } = await deleteGinza();

    await repository.saveSnapshot(SETTINGS);

    expect(JSON.stringify(storage.values)).not.toMatch(/ginza|quoted/);
  });
});

describe('erase', () => {
  it('deletes the snapshots and the damaged text', async () => {
    const { storage } = await createStorageWithSnapshot();
    storage.values.challenges = '{';
    const { repository } = await openRepository(storage);
    expect(Object.keys(storage.documents.files)).toHaveLength(3);

    await repository.erase();

    expect(storage.documents.files).toEqual({});
  });

  it('leaves no row in any key', async () => {
    const { storage, repository } = await createStorageWithSnapshot();

    await repository.erase();

    expect(JSON.stringify(storage.values)).not.toMatch(/ginza|yamanote|六義園/);
  });

  it('keeps the history if a copy cannot be deleted', async () => {
    const { storage, repository } = await createStorageWithSnapshot();
    storage.documents.deleteFile = () => Promise.reject(new Error('busy'));

    const result = await repository.erase();

    expect(result.error.code).toBe('save_failed');
    expect(await loadHistory(storage)).toEqual(HISTORY);
  });
});
