/**
 * Text files in the app's documents directory. Each call rejects on failure, and
 * an interrupted write can leave a partial file.
 */
export interface DocumentStorage {
  /** @returns `null` if no file exists at `path`. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Resolves also if no file exists at `path`. */
  deleteFile(path: string): Promise<void>;
}
