import { createJsonStorage } from '@/core/storage/json-storage';
import { createSnapshotFiles } from '@/features/challenges/data/snapshot-files';
import { createChallengeRepository } from '@/features/challenges/data/stored-challenge-repository';

export function createMemoryDocuments(files = {}) {
  const documents = {
    files: { ...files },
    readText: async (path) => documents.files[path] ?? null,
    async writeText(path, text) {
      documents.files[path] = text;
    },
    async deleteFile(path) {
      delete documents.files[path];
    },
  };
  return documents;
}

/** An in-memory key-value storage whose writes can be interrupted, with its documents. */
export function createMemoryStorage(entries = {}, files = {}) {
  let fault = null;

  const storage = {
    values: { ...entries },
    documents: createMemoryDocuments(files),
    writtenKeys: [],
    hasFaulted: false,

    async getItem(key) {
      return storage.values[key] ?? null;
    },

    async setItem(key, value) {
      const writeIndex = storage.writtenKeys.push(key) - 1;
      const isRejected =
        fault?.type === 'rejection' && writeIndex === fault.writeIndex;
      const isKilled = fault?.type === 'kill' && writeIndex >= fault.writeIndex;
      if (isRejected || isKilled) {
        storage.hasFaulted = true;
        throw new Error(`${fault.type} at write ${writeIndex}`);
      }
      storage.values[key] = value;
    },

    /** A `rejection` fails one write. After a `kill`, no write reaches storage. */
    setFault(nextFault) {
      fault = nextFault;
      storage.writtenKeys = [];
    },
  };
  return storage;
}

/** Lists a rejection and a kill at each of the first `writeCount` writes. */
export function listFaults(writeCount) {
  return ['rejection', 'kill'].flatMap((type) =>
    Array.from({ length: writeCount }, (_, writeIndex) => ({
      type,
      writeIndex,
    }))
  );
}

let lastId = 0;

export function createRecoveryContext() {
  return { now: Date.now(), createId: () => `recovered-${(lastId += 1)}` };
}

/** Creates a repository on `storage` and loads it, as a launch does. */
export async function openRepository(storage) {
  const repository = createRepository(storage);
  return { repository, outcome: await repository.load() };
}

export function createRepository(storage) {
  return createChallengeRepository(
    createJsonStorage(storage),
    createSnapshotFiles(storage.documents),
    createRecoveryContext
  );
}

/** Throws if `storage` needs the recovery screen. */
export async function loadHistory(storage) {
  const { outcome } = await openRepository(storage);
  if (outcome.status !== 'ready') {
    throw new Error(`storage is unreadable (cause ${outcome.data.cause})`);
  }
  return outcome.history;
}
