import { str as calculateCrc32 } from 'crc-32';
import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import { toAppResult } from '@/core/errors/to-app-result';
import type { DocumentStorage } from '@/core/files/document-storage';

import type { StoredTexts } from './storage-format-2';

/** A write is not atomic, so an interrupted one must leave another file valid. */
const SNAPSHOT_PATHS = ['snapshots/first.txt', 'snapshots/second.txt'] as const;
const DAMAGED_TEXT_PATH = 'snapshots/damaged.jsonl';

/** More than one, so that repeating an interrupted recovery keeps the original. */
const MAX_DAMAGED_TEXT_COUNT = 3;

/** A copy of each storage key. No text contains a line break. */
export interface SnapshotTexts extends StoredTexts {
  readonly savedAt: string;
  readonly settings: string;
}

export interface SnapshotFiles {
  /** @returns `null` if no file has a valid checksum. */
  readSnapshot(): ResultAsync<SnapshotTexts | null, AppError>;
  writeSnapshot(snapshot: SnapshotTexts): ResultAsync<void, AppError>;
  readDamagedText(): ResultAsync<string | null, AppError>;
  appendDamagedText(text: string): ResultAsync<void, AppError>;
  deleteFiles(): ResultAsync<void, AppError>;
}

function serializeSnapshot(snapshot: SnapshotTexts): string {
  const { savedAt, settings, challenges, segmentRecords, arrivalNotes } =
    snapshot;
  const body = [
    savedAt,
    settings,
    challenges,
    segmentRecords,
    arrivalNotes,
  ].join('\n');
  return `${calculateCrc32(body)}\n${body}`;
}

function parseSnapshot(fileText: string): SnapshotTexts | null {
  const [checksum, ...lines] = fileText.split('\n');
  const [savedAt, settings, challenges, segmentRecords, arrivalNotes] = lines;
  const isValid = checksum === String(calculateCrc32(lines.join('\n')));
  if (!isValid || !savedAt || !settings) return null;
  return { savedAt, settings, challenges, segmentRecords, arrivalNotes };
}

export function createSnapshotFiles(documents: DocumentStorage): SnapshotFiles {
  let isLastWriteComplete = false;
  const readFile = async (path: string): Promise<SnapshotTexts | null> =>
    parseSnapshot((await documents.readText(path)) ?? '');

  async function readSnapshot(): Promise<SnapshotTexts | null> {
    let rejection: unknown;
    for (const path of SNAPSHOT_PATHS) {
      try {
        const snapshot = await readFile(path);
        if (snapshot) return snapshot;
      } catch (error) {
        rejection = error;
      }
    }
    if (rejection) throw rejection;
    return null;
  }

  /** If only one file is valid, it is written last. */
  async function writeSnapshot(snapshot: SnapshotTexts): Promise<void> {
    const text = serializeSnapshot(snapshot);
    const [first, second] = SNAPSHOT_PATHS;
    const isSecondValid =
      isLastWriteComplete || (await readFile(second).catch(() => null));
    isLastWriteComplete = false;
    for (const path of isSecondValid ? [first, second] : [second, first])
      await documents.writeText(path, text);
    isLastWriteComplete = true;
  }

  async function appendDamagedText(text: string): Promise<void> {
    const earlierText = await documents.readText(DAMAGED_TEXT_PATH);
    const lines = [...new Set(earlierText?.split('\n')).add(text)];
    await documents.writeText(
      DAMAGED_TEXT_PATH,
      lines.slice(-MAX_DAMAGED_TEXT_COUNT).join('\n')
    );
  }

  async function deleteFiles(): Promise<void> {
    for (const path of [DAMAGED_TEXT_PATH, ...SNAPSHOT_PATHS])
      await documents.deleteFile(path);
  }

  return {
    readSnapshot: () =>
      toAppResult(readSnapshot(), 'data_unreadable', 'readSnapshot'),
    writeSnapshot: (snapshot) =>
      toAppResult(writeSnapshot(snapshot), 'save_failed', 'writeSnapshot'),
    readDamagedText: () =>
      toAppResult(
        documents.readText(DAMAGED_TEXT_PATH),
        'data_unreadable',
        'readDamagedText'
      ),
    appendDamagedText: (text) =>
      toAppResult(appendDamagedText(text), 'save_failed', 'appendDamagedText'),
    deleteFiles: () => toAppResult(deleteFiles(), 'save_failed', 'deleteFiles'),
  };
}
