import { err, ok } from 'neverthrow';
import * as v from 'valibot';

import { groupBy } from '@/core/collections/group-by';
import { AppError, type AppResult } from '@/core/errors/app-error';
import { parseJson } from '@/core/json/parse-json';
import {
  isWalkConsistent,
  pauseIfInProgress,
  type Walk,
} from '@/features/challenges/domain/walk';
import type { ArrivalNotes } from '@/features/challenges/domain/walk-history';

import {
  BACKUP_APP_ID,
  BACKUP_VERSION,
  type BackupFile,
  BackupFileSchema,
} from './backup-format';

const MAX_DETAIL_LENGTH = 60;

/** A validated backup, in which every open challenge is paused. */
export interface Backup {
  readonly exportedAt: string;
  readonly activeChallengeId: string | null;
  readonly walks: readonly Walk[];
  readonly notes: ArrivalNotes;
}

const HeaderSchema = v.object({
  app: v.literal(BACKUP_APP_ID),
  schemaVersion: v.fallback(v.number(), BACKUP_VERSION),
});

function createSyntaxError(text: string, cause: unknown): AppError {
  if (text === '' || text.startsWith('{')) {
    return new AppError('backup_truncated', 'text is incomplete JSON', {
      cause,
    });
  }
  const hasDelimitedHeader = /^[^\n,;\t]*[,;\t].*\r?\n/.test(text);
  const code = hasDelimitedHeader ? 'backup_is_csv' : 'backup_unrecognized';
  return new AppError(code, 'text is not JSON', { cause });
}

function createFieldError(issue: v.BaseIssue<unknown>): AppError {
  const path = v.getDotPath(issue) ?? '';
  const message = `${path}: ${issue.message}`;
  if (path.endsWith('StationId') && typeof issue.input === 'string') {
    const detail = issue.input.slice(0, MAX_DETAIL_LENGTH);
    return new AppError('backup_unknown_station', message, { detail });
  }
  return new AppError('backup_invalid_field', message, {
    detail: path.slice(0, MAX_DETAIL_LENGTH),
  });
}

function validateFile(json: unknown): AppResult<BackupFile> {
  const header = v.safeParse(HeaderSchema, json);
  if (!header.success) {
    return err(
      new AppError('backup_unrecognized', `app is not "${BACKUP_APP_ID}"`)
    );
  }
  if (header.output.schemaVersion > BACKUP_VERSION) {
    const message = `schemaVersion ${header.output.schemaVersion} is newer than ${BACKUP_VERSION}`;
    return err(new AppError('backup_too_new', message));
  }

  const file = v.safeParse(BackupFileSchema, json, { abortEarly: true });
  return file.success ? ok(file.output) : err(createFieldError(file.issues[0]));
}

function joinWalks({
  challenges,
  segmentRecords,
}: BackupFile): AppResult<Walk[]> {
  const recordsById = groupBy(segmentRecords, (record) => record.challengeId);
  const walks = challenges.map((challenge) => ({
    challenge,
    records: recordsById.get(challenge.id) ?? [],
  }));

  const inconsistentWalk = walks.find((walk) => !isWalkConsistent(walk));
  if (inconsistentWalk) {
    const message = `challenge "${inconsistentWalk.challenge.id}" does not match its segmentRecords`;
    return err(new AppError('backup_legs_mismatch', message));
  }

  const challengeIds = new Set(challenges.map((challenge) => challenge.id));
  const ownedRecordIds = new Set(
    walks.flatMap((walk) => walk.records.map((record) => record.id))
  );
  if (
    challengeIds.size < challenges.length ||
    ownedRecordIds.size < segmentRecords.length
  ) {
    const message = 'an id is duplicated, or a record has no challenge';
    return err(new AppError('backup_legs_mismatch', message));
  }
  return ok(walks);
}

function toBackup(file: BackupFile): AppResult<Backup> {
  const { exportedAt, activeChallengeId, arrivalNotes } = file;
  return joinWalks(file).map((walks) => ({
    exportedAt,
    activeChallengeId,
    walks: walks.map((walk) => pauseIfInProgress(walk, Date.parse(exportedAt))),
    notes: new Map(
      Object.entries(arrivalNotes).filter(([, note]) => note.trim() !== '')
    ),
  }));
}

export function parseBackup(fileText: string): AppResult<Backup> {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  return parseJson(text)
    .mapErr((cause) => createSyntaxError(text, cause))
    .andThen(validateFile)
    .andThen(toBackup);
}
