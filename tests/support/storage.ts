import AsyncStorage from '@react-native-async-storage/async-storage';

import { createJsonStorage } from '@/core/storage/json-storage';
import { readHistory } from '@/features/challenges/data/read-history';

export async function readStoredHistory() {
  const result = await readHistory(createJsonStorage(AsyncStorage));
  return result._unsafeUnwrap().history;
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
