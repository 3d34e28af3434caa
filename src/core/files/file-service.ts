import { createContext } from 'react';
import type { View } from 'react-native';

export interface TextFile {
  readonly name: string;
  readonly mimeType: string;
  readonly text: string;
}

export interface PickedFile {
  readonly sizeBytes: number;
  readonly readText: () => Promise<string>;
}

/** Each call rejects on failure. A cancelled share sheet resolves. */
export interface FileService {
  shareText(file: TextFile): Promise<void>;
  shareViewImage(view: View, fileName: string): Promise<void>;
  /** @returns `null` if the picker was cancelled. */
  pickFile(): Promise<PickedFile | null>;
}

export const FileServiceContext = createContext<FileService | null>(null);
