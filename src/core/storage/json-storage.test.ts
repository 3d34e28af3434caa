import { createMemoryStorage } from '../../../tests/support/memory-storage';
import { createJsonStorage } from './json-storage';

it('pads a short value past 1,024 characters', async () => {
  const storage = createMemoryStorage();

  await createJsonStorage(storage).writeJson('key', JSON.stringify({}));

  expect(storage.values.key).toHaveLength(1025);
});

it('writes a value of exactly 2,000,000 bytes', async () => {
  const storage = createMemoryStorage();

  await createJsonStorage(storage).writeJson(
    'key',
    JSON.stringify(['a'.repeat(1_999_996)])
  );

  expect(storage.values.key).toHaveLength(2_000_000);
});

it('rejects a value over 2,000,000 bytes of UTF-8', async () => {
  const storage = createMemoryStorage();

  const result = await createJsonStorage(storage).writeJson(
    'key',
    JSON.stringify(['駅'.repeat(666_666)])
  );

  expect(result.error.code).toBe('storage_full');
  expect(storage.writtenKeys).toEqual([]);
});
