import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceFileService } from './device-file-service';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const CSV_FILE = { name: 'legs.csv', mimeType: 'text/csv', text: '\ufeff駅' };

function listCacheFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? listCacheFileNames(entry) : [entry.name]
    );
}

function readSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, bytes: [...file.bytesSync()] };
}

function shareArchive(writeContent, name = 'backup.zip') {
  return deviceFileService.shareStream({
    name,
    mimeType: 'application/zip',
    writeContent,
  });
}

/** Picks a document: a temporary file on iOS, and a provider's URI on Android. */
function pickDocument(text, metadata = { size: text.length }) {
  const uri = Platform.select({
    ios: 'file:///mock/tmp/app.hitoeki-Inbox/backup.json',
    android: 'content://com.example.documents/document/1',
  });
  if (Platform.OS === 'ios') {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
  } else {
    copyAsync.mockImplementation(async ({ from, to }) => {
      if (from !== uri) throw new Error(`from "${from}" does not exist`);
      new File(to).write(text);
    });
  }
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'backup.json', ...metadata }],
  });
  return deviceFileService.pickFile();
}

beforeEach(() => {
  Paths.cache.list().forEach((entry) => entry.delete());
});

describe('shareMessage', () => {
  it('passes the text to the share sheet as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});

    await deviceFileService.shareMessage('09:00 渋谷');

    expect(share).toHaveBeenCalledWith({ message: '09:00 渋谷' });
  });
});

describe('shareText', () => {
  it('shares the text as UTF-8 with its byte order mark', async () => {
    await deviceFileService.shareText(CSV_FILE);

    expect(readSharedFile()).toEqual({
      name: 'legs.csv',
      mimeType: 'text/csv',
      bytes: [0xef, 0xbb, 0xbf, 0xe9, 0xa7, 0x85],
    });
  });

  it('overwrites an earlier file of the same name', async () => {
    await deviceFileService.shareText(CSV_FILE);

    await deviceFileService.shareText({ ...CSV_FILE, text: 'a' });

    expect(readSharedFile().bytes).toEqual([0x61]);
  });

  it('rejects if the share sheet fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('no activity'));

    await expect(deviceFileService.shareText(CSV_FILE)).rejects.toThrow(
      'no activity'
    );
  });
});

describe('shareViewImage', () => {
  it('captures with the iOS renderer that supports tall views', async () => {
    captureRef.mockResolvedValue('iVBORw==');

    await deviceFileService.shareViewImage({}, 'card.png');

    expect(captureRef.mock.lastCall[1].useRenderInContext).toBe(true);
  });

  it('shares the decoded capture as a PNG file', async () => {
    captureRef.mockResolvedValue('iVBORw==');

    await deviceFileService.shareViewImage({}, 'card.png');

    expect(readSharedFile()).toEqual({
      name: 'card.png',
      mimeType: 'image/png',
      bytes: [0x89, 0x50, 0x4e, 0x47],
    });
  });
});

describe('shareStream', () => {
  async function writeChunks(writeChunk) {
    writeChunk(Uint8Array.of(1, 2));
    await Promise.resolve();
    writeChunk(Uint8Array.of(3));
  }

  async function writeAndReject(writeChunk) {
    writeChunk(Uint8Array.of(1, 2));
    throw new Error('aborted');
  }

  it('shares the chunks in write order', async () => {
    await shareArchive(writeChunks);

    expect(readSharedFile()).toEqual({
      name: 'backup.zip',
      mimeType: 'application/zip',
      bytes: [1, 2, 3],
    });
  });

  it('shares nothing if writeContent rejects', async () => {
    await expect(shareArchive(writeAndReject)).rejects.toThrow('aborted');

    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('deletes the partial file if writeContent rejects', async () => {
    await expect(shareArchive(writeAndReject)).rejects.toThrow('aborted');

    expect(listCacheFileNames()).toEqual([]);
  });

  it('caches only the latest file of each MIME type', async () => {
    await deviceFileService.shareText(CSV_FILE);
    await shareArchive(writeChunks, 'first.zip');

    await shareArchive(writeChunks, 'second.zip');

    expect(listCacheFileNames().sort()).toEqual(['legs.csv', 'second.zip']);
  });
});

describe('pickFile', () => {
  it('returns null if the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFileService.pickFile()).toBeNull();
  });

  it("disables the picker's main-thread copy", async () => {
    await pickDocument('abcdef');

    expect(getDocumentAsync).toHaveBeenCalledWith({
      copyToCacheDirectory: false,
    });
  });

  it.each([6, 0, -1, null, undefined])(
    'returns the actual size if the provider reports %s',
    async (size) => {
      const file = await pickDocument('abcdef', { size });

      expect(file.sizeBytes).toBe(6);
    }
  );

  it('returns size 0 for an empty document', async () => {
    const file = await pickDocument('');

    expect(file.sizeBytes).toBe(0);
  });

  it('reads the text as UTF-8', async () => {
    const file = await pickDocument('ひと駅', { size: 9 });

    expect(await file.readText()).toBe('ひと駅');
  });

  it.each([
    [2, 3, [0x63, 0x64, 0x65]],
    [4, 10, [0x65, 0x66]],
    [6, 1, []],
  ])(
    'reads the available bytes at offset %i with length %i',
    async (offset, length, expectedBytes) => {
      const file = await pickDocument('abcdef');

      const bytes = await file.readBytes(offset, length);

      expect([...bytes]).toEqual(expectedBytes);
    }
  );

  it('caches only the latest document', async () => {
    await (await pickDocument('abcdef')).readText();

    await (await pickDocument('gh')).readText();

    expect(Paths.cache.size).toBe(2);
  });
});

if (Platform.OS === 'android') {
  describe('the copy of a content URI', () => {
    it('is not made before the first read if the size is known', async () => {
      await pickDocument('abcdef');

      expect(copyAsync).not.toHaveBeenCalled();
    });

    it('is made once for concurrent reads', async () => {
      const file = await pickDocument('abcdef');

      await Promise.all([file.readBytes(4, 2), file.readText()]);

      expect(copyAsync).toHaveBeenCalledTimes(1);
    });

    it('is deleted if it fails partway', async () => {
      const file = await pickDocument('abcdef');
      copyAsync.mockImplementationOnce(async ({ to }) => {
        new File(to).write('abc');
        throw new Error('disk full');
      });

      await expect(file.readText()).rejects.toThrow('disk full');

      expect(listCacheFileNames()).toEqual([]);
    });
  });
}

describe('deleteCachedFiles', () => {
  it('deletes the shared and the picked copies', async () => {
    await deviceFileService.shareText(CSV_FILE);
    await (await pickDocument('{}')).readText();

    await deviceFileService.deleteCachedFiles();

    expect(listCacheFileNames()).toEqual([]);
  });
});
