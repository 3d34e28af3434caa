import { createContext } from 'react';
import type { View } from 'react-native';

export interface TextFile {
  readonly name: string;
  readonly mimeType: string;
  readonly text: string;
}

export interface StreamedFile {
  readonly name: string;
  readonly mimeType: string;
  /** `writeChunk` appends synchronously, and throws if the write fails. */
  readonly writeContent: (
    writeChunk: (bytes: Uint8Array) => void
  ) => Promise<void>;
}

/** Readable until the next file is picked. */
export interface PickedFile {
  readonly sizeBytes: number;
  readonly readText: () => Promise<string>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readonly readBytes: (offset: number, length: number) => Promise<Uint8Array>;
}

/** Each call rejects on failure. A cancelled share sheet resolves. */
export interface FileService {
  /** Shares `message` as text that can be pasted, and not as a file. */
  shareMessage(message: string): Promise<void>;
  shareText(file: TextFile): Promise<void>;
  /** If `writeContent` rejects, deletes the partial file and rejects with its error. */
  shareStream(file: StreamedFile): Promise<void>;
  shareViewImage(view: View, fileName: string): Promise<void>;
  /** @returns `null` if the picker was cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking left in the cache. */
  deleteCachedFiles(): Promise<void>;
}

export const FileServiceContext = createContext<FileService | null>(null);
