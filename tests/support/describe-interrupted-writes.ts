import { buildStorageEntries } from '../../dev/samples/storage-entries';
import { runCommand } from './builders';
import {
  createMemoryStorage,
  listFaults,
  loadHistory,
  openRepository,
} from './memory-storage';

/** Tests `command` with a rejection and a kill at each of its `writeCount` writes. */
export function describeInterruptedWrites({
  name,
  history,
  command,
  writeCount,
}) {
  async function saveWithFault(fault) {
    const storage = createMemoryStorage(buildStorageEntries(history));
    const { repository } = await openRepository(storage);
    const nextHistory = runCommand(history, command)._unsafeUnwrap();
    storage.setFault(fault);
    const result = await repository.save(nextHistory);
    await repository.saveSnapshot({});
    return { storage, nextHistory, result };
  }

  describe(name, () => {
    // A failed cleanup is logged.
    beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

    it(`makes ${writeCount} writes`, async () => {
      const { storage } = await saveWithFault(null);

      expect(storage.writtenKeys).toHaveLength(writeCount);
    });

    it.each(listFaults(writeCount))(
      'loads the reported state after a $type at write $writeIndex',
      async (fault) => {
        const { storage, nextHistory, result } = await saveWithFault(fault);
        storage.setFault(null);

        expect(storage.hasFaulted).toBe(true);
        expect(await loadHistory(storage)).toEqual(
          result.isOk() ? nextHistory : history
        );
      }
    );
  });
}
