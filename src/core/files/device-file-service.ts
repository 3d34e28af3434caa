import {
  type DocumentPickerAsset,
  getDocumentAsync,
} from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { FileService, PickedFile, StreamedFile } from './file-service';

const SHARED_DIRECTORY = 'shared';
const PICKED_DIRECTORY = 'picked';

/** Deletes the directory's previous content, so that copies do not accumulate. */
function resetCacheDirectory(...pathSegments: string[]): Directory {
  const directory = new Directory(Paths.cache, ...pathSegments);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return directory;
}

/**
 * On Android the receiving app can read the file after `shareAsync` resolves, so
 * the file is kept until the next share of the same `mimeType`.
 */
function createSharedFile(name: string, mimeType: string): File {
  const file = new File(resetCacheDirectory(SHARED_DIRECTORY, mimeType), name);
  file.create();
  return file;
}

async function writeStream(
  file: File,
  writeContent: StreamedFile['writeContent']
): Promise<void> {
  const handle = file.open(FileMode.Append);
  try {
    await writeContent((bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function deleteOnRejection(
  file: File,
  pendingWrite: Promise<void>
): Promise<void> {
  try {
    await pendingWrite;
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

/** The system has already copied the document to a temporary directory. */
async function openIosDocument(
  { uri }: DocumentPickerAsset,
  cacheFile: File
): Promise<PickedFile> {
  await new File(uri).move(cacheFile);
  return {
    sizeBytes: cacheFile.size,
    readText: () => cacheFile.text(),
    readBytes: async (offset, length) => readRange(cacheFile, offset, length),
  };
}

/**
 * A provider can serve its `content://` URI through a pipe, which cannot seek, so
 * reads use a copy. It is made on the first read, after the caller's size check,
 * or at once if the provider reports no size.
 */
async function openAndroidDocument(
  { uri, size }: DocumentPickerAsset,
  cacheFile: File
): Promise<PickedFile> {
  let pendingCopy: Promise<void> | undefined;

  function copyOnce(): Promise<void> {
    // `File.copy` copies only the descriptor's size, which is 0 for a pipe.
    pendingCopy ??= deleteOnRejection(
      cacheFile,
      copyAsync({ from: uri, to: cacheFile.uri })
    );
    return pendingCopy;
  }

  const isSizeKnown = typeof size === 'number' && size > 0;
  if (!isSizeKnown) await copyOnce();

  return {
    sizeBytes: isSizeKnown ? size : cacheFile.size,
    async readText() {
      await copyOnce();
      return cacheFile.text();
    },
    async readBytes(offset, length) {
      await copyOnce();
      return readRange(cacheFile, offset, length);
    },
  };
}

export const deviceFileService: FileService = {
  async shareMessage(message) {
    await Share.share({ message });
  },

  async shareText({ name, mimeType, text }) {
    const file = createSharedFile(name, mimeType);
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },

  async shareStream({ name, mimeType, writeContent }) {
    const file = createSharedFile(name, mimeType);
    await deleteOnRejection(file, writeStream(file, writeContent));
    await shareAsync(file.uri, { mimeType });
  },

  async shareViewImage(view, fileName) {
    const mimeType = 'image/png';
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      // The default renderer on iOS returns a blank image for a tall view.
      useRenderInContext: true,
    });
    const file = createSharedFile(fileName, mimeType);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // Any type is offered, because cloud drives label JSON files inconsistently.
    // The picker's own copy blocks the main thread, and Expo Go on Android cannot
    // read it.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;

    const cacheFile = new File(
      resetCacheDirectory(PICKED_DIRECTORY),
      'document'
    );
    return Platform.OS === 'ios'
      ? openIosDocument(asset, cacheFile)
      : openAndroidDocument(asset, cacheFile);
  },

  async deleteCachedFiles() {
    resetCacheDirectory(SHARED_DIRECTORY);
    resetCacheDirectory(PICKED_DIRECTORY);
  },
};
