import { addPhotoIds } from '../../../../dev/samples/sample-photos';
import { buildArchive } from '../../../../tests/support/archives';
import { buildHistory, buildWalk } from '../../../../tests/support/builders';
import { START_TIME } from '../../../../tests/support/clock';
import { openBackup } from './open-backup';
import { serializeBackup } from './serialize-backup';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const END_RECORD_LENGTH = 22;

const walks = addPhotoIds([buildWalk({ legsDone: 1 })], ['yamanote-1']);
const recordsText = serializeBackup(buildHistory(walks), START_TIME);
const ENTRIES = {
  'hitoeki-backup.json': recordsText,
  'photos/photo-yamanote-1.jpg': 'pixels',
};

function openBytes(buffer, overrides) {
  const file = {
    sizeBytes: buffer.length,
    readBytes: async (offset, length) =>
      new Uint8Array(buffer.subarray(offset, offset + length)),
    ...overrides,
  };
  return openBackup(file, async () => {});
}

async function getErrorCode(buffer, overrides) {
  return (await openBytes(buffer, overrides))._unsafeUnwrapErr().code;
}

async function readPhotos(buffer) {
  const { photoReaders } = (await openBytes(buffer))._unsafeUnwrap();
  const textById = {};
  for (const [photoId, readPhoto] of photoReaders)
    textById[photoId] = Buffer.from(await readPhoto()).toString();
  return textById;
}

/** Builds a central directory that declares `entryCount` entries of `entryBytes`. */
async function declareEntries(entryCount, entryBytes) {
  const archive = await buildArchive({ entry: 'x' });
  const headerOffset = archive.indexOf(CENTRAL_HEADER_SIGNATURE);
  const header = archive.subarray(headerOffset, -END_RECORD_LENGTH);
  const endRecord = archive.subarray(-END_RECORD_LENGTH);
  header.writeUInt32LE(entryBytes, 24);
  endRecord.writeUInt16LE(entryCount, 8);
  endRecord.writeUInt16LE(entryCount, 10);
  endRecord.writeUInt32LE(entryCount * header.length, 12);
  return Buffer.concat([
    archive.subarray(0, headerOffset),
    ...Array(entryCount).fill(header),
    endRecord,
  ]);
}

describe('a valid archive', () => {
  it('reads a photo that contains ZIP signatures', async () => {
    const archive = await buildArchive({
      ...ENTRIES,
      'photos/photo-yamanote-1.jpg': 'aPK\x07\x08bPK\x01\x02c',
    });

    expect(await readPhotos(archive)).toEqual({
      'photo-yamanote-1': 'aPK\x07\x08bPK\x01\x02c',
    });
  });

  it('reads deflated entries', async () => {
    const archive = await buildArchive(ENTRIES, { level: 6 });

    expect(await readPhotos(archive)).toEqual({ 'photo-yamanote-1': 'pixels' });
  });

  it('reads the layout that macOS writes', async () => {
    const archive = await buildArchive({
      'バックアップ/hitoeki-backup.json': recordsText,
      'バックアップ/photos/photo-yamanote-1.jpg': 'pixels',
      '__MACOSX/バックアップ/._hitoeki-backup.json': 'attributes',
      '__MACOSX/バックアップ/photos/._photo-yamanote-1.jpg': 'attributes',
    });

    expect(await readPhotos(archive)).toEqual({ 'photo-yamanote-1': 'pixels' });
  });

  it('ignores an entry that no record references', async () => {
    const archive = await buildArchive({ ...ENTRIES, '../other.jpg': 'other' });

    expect(await readPhotos(archive)).toEqual({ 'photo-yamanote-1': 'pixels' });
  });
});

describe('an invalid archive', () => {
  it('rejects a truncated file', async () => {
    const archive = await buildArchive(ENTRIES);

    expect(await getErrorCode(archive.subarray(0, -30))).toBe(
      'backup_truncated'
    );
  });

  it('rejects a photo that fails its CRC', async () => {
    const archive = await buildArchive(ENTRIES);
    archive.write('P', archive.indexOf('pixels'));

    expect(await getErrorCode(archive)).toBe('archive_corrupt');
  });

  it('rejects deflated data that ends too early', async () => {
    const archive = await buildArchive(ENTRIES, { level: 6 });
    const compressedSizeOffset = archive.indexOf(CENTRAL_HEADER_SIGNATURE) + 20;
    archive.writeUInt32LE(100, compressedSizeOffset);

    expect(await getErrorCode(archive)).toBe('archive_corrupt');
  });

  it('rejects an encrypted entry', async () => {
    const archive = await buildArchive(ENTRIES, {
      password: 'a',
      zipCrypto: true,
    });

    expect(await getErrorCode(archive)).toBe('archive_encrypted');
  });

  it('rejects an archive without the records', async () => {
    const archive = await buildArchive({ 'readme.txt': 'text' });

    expect(await getErrorCode(archive)).toBe('backup_unrecognized');
  });

  it('rejects a photoId that is a path', async () => {
    const archive = await buildArchive({
      'hitoeki-backup.json': recordsText.replace('photo-yamanote-1', '../a'),
    });

    expect(await getErrorCode(archive)).toBe('backup_invalid_field');
  });

  it('rejects a file over 16 GB', async () => {
    const archive = await buildArchive(ENTRIES);

    expect(await getErrorCode(archive, { sizeBytes: 16_000_000_001 })).toBe(
      'archive_too_large'
    );
  });

  it.each([
    [1, 20_000_001, 'archive_entry_too_large'],
    [801, 20_000_000, 'archive_too_large'],
    [50_001, 1, 'archive_too_many_entries'],
  ])(
    'rejects %i entries of %i bytes as %s',
    async (entryCount, entryBytes, expectedCode) => {
      const archive = await declareEntries(entryCount, entryBytes);

      expect(await getErrorCode(archive)).toBe(expectedCode);
    }
  );
});
