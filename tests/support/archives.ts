import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';

/** Zips `contentByName`. Entries are stored unless `options` sets a `level`. */
export async function buildArchive(contentByName, options = {}) {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), {
    useWebWorkers: false,
    level: 0,
    ...options,
  });
  for (const [name, content] of Object.entries(contentByName)) {
    const bytes = Uint8Array.from(Buffer.from(content));
    await zipWriter.add(name, new Uint8ArrayReader(bytes));
  }
  return Buffer.from(await zipWriter.close());
}

export async function listEntryNames(archive) {
  const zipReader = new ZipReader(
    new Uint8ArrayReader(Uint8Array.from(archive))
  );
  return (await zipReader.getEntries()).map(({ filename }) => filename);
}
