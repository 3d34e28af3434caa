import { planRecovery } from '@/features/recovery/domain/recovery-plan';

import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { buildHistory, buildWalk } from '../support/builders';
import {
  createRecoveryContext,
  openRepository,
} from '../support/memory-storage';

export const KEYS = ['challenges', 'segmentRecords', 'arrivalNotes'];

/** 48 legs: a completed Ginza Line and a completed loop. */
export const HISTORY = buildHistory(
  [buildWalk({ lineId: 'ginza', legsDone: 18 }), buildWalk({ legsDone: 30 })],
  {
    'ginza-3': 'A "quoted" note, [with] brackets\\',
    'yamanote-10': '六義園 🍁',
  }
);

export const ENTRIES = buildStorageEntries(HISTORY);

/** Returns `entries` with one replacement in `key`. Throws if `pattern` is absent. */
export function replaceInKey(key, pattern, replacement, entries = ENTRIES) {
  const text = entries[key].replace(pattern, replacement);
  if (text === entries[key])
    throw new Error(`"${key}" does not match ${pattern}`);
  return { ...entries, [key]: text };
}

/** Loads unreadable `storage`, and returns its repository and recovery plan. */
export async function openRecovery(storage, backup = null) {
  const { repository, outcome } = await openRepository(storage);
  return {
    repository,
    plan: planRecovery(outcome.data, backup, createRecoveryContext()),
  };
}
