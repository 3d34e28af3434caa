import { File, Paths } from 'expo-file-system';

import { deviceDocumentStorage } from '@/core/files/device-document-storage';

// expo-file-system runs on the in-memory native module that it ships for Jest.

const PATH = 'snapshots/first.txt';

afterEach(() => deviceDocumentStorage.deleteFile(PATH));

it('writes into a new directory under the documents directory', async () => {
  await deviceDocumentStorage.writeText(PATH, '駅');

  expect(await new File(Paths.document, 'snapshots', 'first.txt').text()).toBe(
    '駅'
  );
});

it('replaces a longer text', async () => {
  await deviceDocumentStorage.writeText(PATH, 'a long text');

  await deviceDocumentStorage.writeText(PATH, 'short');

  expect(await deviceDocumentStorage.readText(PATH)).toBe('short');
});

it('reads null after a deletion', async () => {
  await deviceDocumentStorage.writeText(PATH, 'text');

  await deviceDocumentStorage.deleteFile(PATH);

  expect(await deviceDocumentStorage.readText(PATH)).toBeNull();
});
