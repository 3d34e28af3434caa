import {
  configure,
  ERR_EOCDR_NOT_FOUND,
  type FileEntry,
  Reader,
  Uint8ArrayWriter,
  ZipReader,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import { buf as calculateCrc32 } from 'crc-32';
import { inflateSync } from 'fflate';

import { AppError, type AppErrorCode } from '@/core/errors/app-error';
import type { PickedFile } from '@/core/files/file-service';

import {
  MAX_ARCHIVE_BYTES,
  MAX_ENTRY_BYTES,
  MAX_ENTRY_COUNT,
} from './archive-format';

/** Each chunk is a file read, so a typical photo fits in one. */
const CHUNK_BYTES = 1_000_000;

configure({ chunkSize: CHUNK_BYTES });

/** The compression method of an entry that is not compressed. */
const STORED_METHOD = 0;

/** Converts an error of zip.js, which identifies its errors by `message`. */
export function toArchiveError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const message = cause instanceof Error ? cause.message : String(cause);
  const code =
    message === ERR_EOCDR_NOT_FOUND ? 'backup_truncated' : 'archive_corrupt';
  return new AppError(code, message, { cause });
}

function assertLimit(value: number, limit: number, code: AppErrorCode): void {
  if (value > limit)
    throw new AppError(code, `value ${value} exceeds limit ${limit}`);
}

class PickedFileReader extends Reader<PickedFile> {
  private readonly file: PickedFile;

  constructor(file: PickedFile) {
    super(file);
    this.file = file;
    this.size = file.sizeBytes;
  }

  override async readUint8Array(
    offset: number,
    length: number
  ): Promise<Uint8Array> {
    // A corrupt header can name any range, and a read allocates its `length`.
    assertLimit(offset, this.size, 'archive_corrupt');
    assertLimit(length, MAX_ENTRY_BYTES, 'archive_corrupt');
    return this.file.readBytes(offset, length).catch((cause: unknown) => {
      throw new AppError('file_unreadable', 'readBytes rejected', { cause });
    });
  }
}

/** Reads only the central directory, and rejects if it exceeds a limit. */
export async function listEntries(file: PickedFile): Promise<FileEntry[]> {
  const zipReader = new ZipReader(new PickedFileReader(file), {
    useWebWorkers: false,
  });
  const entries: FileEntry[] = [];
  let totalBytes = 0;

  for await (const entry of zipReader.getEntriesGenerator()) {
    if (entry.directory) continue;
    entries.push(entry);
    totalBytes += entry.uncompressedSize;
    assertLimit(entries.length, MAX_ENTRY_COUNT, 'archive_too_many_entries');
    assertLimit(
      entry.uncompressedSize,
      MAX_ENTRY_BYTES,
      'archive_entry_too_large'
    );
    assertLimit(totalBytes, MAX_ARCHIVE_BYTES, 'archive_too_large');
  }
  return entries;
}

/** Rejects if the entry is encrypted, or its content fails its CRC. */
export async function readEntry(entry: FileEntry): Promise<Uint8Array> {
  if (entry.encrypted) {
    throw new AppError('archive_encrypted', `"${entry.filename}" is encrypted`);
  }
  assertLimit(entry.compressedSize, MAX_ENTRY_BYTES, 'archive_entry_too_large');
  const storedBytes = await entry.getData(new Uint8ArrayWriter(), {
    passThrough: true,
  });

  // The inflater of zip.js never returns if the deflated data ends too early.
  const bytes =
    entry.compressionMethod === STORED_METHOD
      ? storedBytes
      : inflateSync(storedBytes, {
          out: new Uint8Array(entry.uncompressedSize),
        });
  const crc = calculateCrc32(bytes) >>> 0;
  if (crc !== entry.signature) {
    const message = `"${entry.filename}" has CRC ${crc} (expected ${entry.signature})`;
    throw new AppError('archive_corrupt', message);
  }
  return bytes;
}
