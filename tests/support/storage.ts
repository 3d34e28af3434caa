import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemoryStorage, loadHistory } from './memory-storage';

/** Loads a copy of AsyncStorage, so that reading it changes nothing. */
export async function readStoredHistory() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return loadHistory(createMemoryStorage(Object.fromEntries(entries)));
}

/** Returns each stored note by its record's id. */
export async function readStoredNotes() {
  const { walks } = await readStoredHistory();
  const records = walks.flatMap((walk) => walk.records);
  return Object.fromEntries(
    records
      .filter(({ note }) => note !== null)
      .map(({ id, note }) => [id, note])
  );
}

export async function readStoredWalk(index = 0) {
  return (await readStoredHistory()).walks[index];
}

export async function readStoredSettings() {
  return JSON.parse(await AsyncStorage.getItem('settings'));
}

export function rejectNextWrite() {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));
}

export function delayNextWrite(delaySec) {
  const writeValues = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementationOnce(async (entries) => {
    await new Promise((resolve) => setTimeout(resolve, delaySec * 1000));
    return writeValues(entries);
  });
}

export function rejectReadsOf(rejectedKey) {
  const readValues = AsyncStorage.multiGet.getMockImplementation();
  AsyncStorage.multiGet.mockImplementation(async (keys) => {
    if (keys.includes(rejectedKey)) throw new Error('file unreadable');
    return readValues(keys);
  });
}
