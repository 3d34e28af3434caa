import { deleteChallenge } from '@/features/challenges/domain/commands/challenge-commands';

import { runCommand } from '../support/builders';
import {
  createMemoryStorage,
  listFaults,
  loadHistory,
  openRepository,
} from '../support/memory-storage';
import { ENTRIES, HISTORY } from './damaged-storage';

it('rolls back a rejected commit that storage has cached, as iOS does', async () => {
  const storage = createMemoryStorage(ENTRIES);
  const { repository } = await openRepository(storage);
  storage.setItem = async (key, value) => {
    storage.values[key] = value;
    if (key === 'challenges') throw new Error('disk full');
  };

  const result = await repository.save(
    runCommand(HISTORY, deleteChallenge('ginza')).value
  );

  expect(result.error.code).toBe('save_failed');
  expect(await loadHistory(createMemoryStorage(storage.values))).toEqual(
    HISTORY
  );
});

it.each(listFaults(3))(
  'opens a fresh install after a $type at write $writeIndex',
  async (fault) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const storage = createMemoryStorage();
    storage.setFault(fault);
    await openRepository(storage);
    storage.setFault(null);

    expect(storage.hasFaulted).toBe(true);
    expect(await loadHistory(storage)).toEqual({
      walks: [],
      activeChallengeId: null,
    });
  }
);

it('writes nothing when it loads valid storage', async () => {
  const storage = createMemoryStorage(ENTRIES);

  await openRepository(storage);

  expect(storage.writtenKeys).toEqual([]);
});
