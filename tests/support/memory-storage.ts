import { createJsonStorage } from '@/core/storage/json-storage';
import { createChallengeRepository } from '@/features/challenges/data/stored-challenge-repository';

/** An in-memory key-value storage whose writes can be interrupted. */
export function createMemoryStorage(entries = {}) {
  let fault = null;

  const storage = {
    values: { ...entries },
    writtenKeys: [],

    async getItem(key) {
      return storage.values[key] ?? null;
    },

    async setItem(key, value) {
      const writeIndex = storage.writtenKeys.push(key) - 1;
      const isRejected =
        fault?.type === 'rejection' && writeIndex === fault.writeIndex;
      const isKilled = fault?.type === 'kill' && writeIndex >= fault.writeIndex;
      if (isRejected || isKilled)
        throw new Error(`${fault.type} at write ${writeIndex}`);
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

/** Creates a new repository on `storage`, as a launch does. */
export function openRepository(storage) {
  return createChallengeRepository(createJsonStorage(storage));
}

export async function loadHistory(storage) {
  return (await openRepository(storage).load())._unsafeUnwrap();
}
