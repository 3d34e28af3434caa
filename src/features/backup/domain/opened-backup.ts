import type { Backup } from './parse-backup';

/** A function that reads each photo of an archive, by `photoId`. */
export type PhotoReaders = ReadonlyMap<string, () => Promise<Uint8Array>>;

/** A validated backup file. A JSON file has no `photoReaders`. */
export interface OpenedBackup {
  readonly backup: Backup;
  readonly photoReaders: PhotoReaders;
}
