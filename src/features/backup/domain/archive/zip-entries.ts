import {
  configure,
  ERR_ENCRYPTED,
  ERR_EOCDR_NOT_FOUND,
  type FileEntry,
  Reader,
  ZipReader,
} from '@zip.js/zip.js/lib/zip-core-native.js';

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

const ERROR_CODES_BY_MESSAGE = new Map<string, AppErrorCode>([
  [ERR_EOCDR_NOT_FOUND, 'backup_truncated'],
  [ERR_ENCRYPTED, 'archive_encrypted'],
]);

/** Converts an error of zip.js, which identifies its errors by `message`. */
export function toArchiveError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const message = cause instanceof Error ? cause.message : String(cause);
  const code = ERROR_CODES_BY_MESSAGE.get(message) ?? 'archive_corrupt';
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
    checkSignature: true,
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

/** Rejects if the content fails its CRC or overflows its declared size. */
export async function readEntry(entry: FileEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.uncompressedSize);
  let offset = 0;
  await entry.getData(
    new WritableStream<Uint8Array>({
      write(chunk) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      },
    })
  );
  return bytes;
}
