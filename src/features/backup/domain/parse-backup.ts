import { err, ok } from 'neverthrow';
import * as v from 'valibot';

import { groupBy } from '@/core/collections/group-by';
import { sumBy } from '@/core/collections/sum-by';
import { AppError, type AppResult } from '@/core/errors/app-error';
import { parseJson } from '@/core/json/parse-json';
import {
  isWalkConsistent,
  pauseIfInProgress,
  type Walk,
} from '@/features/challenges/domain/walk';

import {
  BACKUP_APP_ID,
  BACKUP_VERSION,
  BackupV1Schema,
  type BackupV2,
  BackupV2Schema,
  migrateBackupV1,
} from './backup-formats';

const MAX_DETAIL_LENGTH = 60;

/** The start of the CSV export, also as a spreadsheet saves it again. */
const CSV_HEADER_PATTERN = /^"?line_ja"?[,;\t]/;

/** A validated backup, in which every open challenge is paused. */
export interface Backup {
  readonly exportedAt: string;
  readonly activeChallengeId: string | null;
  readonly walks: readonly Walk[];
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
  const code = CSV_HEADER_PATTERN.test(text)
    ? 'backup_is_csv'
    : 'backup_unrecognized';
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

function parseFields<File>(
  schema: v.GenericSchema<unknown, File>,
  json: unknown
): AppResult<File> {
  const file = v.safeParse(schema, json, { abortEarly: true });
  return file.success ? ok(file.output) : err(createFieldError(file.issues[0]));
}

function validateFile(json: unknown): AppResult<BackupV2> {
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

  const migratedJson =
    header.output.schemaVersion === 1
      ? parseFields(BackupV1Schema, json).map(migrateBackupV1)
      : ok(json);
  return migratedJson.andThen((value) => parseFields(BackupV2Schema, value));
}

function joinWalks({
  challenges,
  segmentRecords,
}: BackupV2): AppResult<Walk[]> {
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
  // Ids are counted per challenge: release 1.0 could store a record in two.
  const ownedRecordCount = sumBy(
    walks,
    (walk) => new Set(walk.records.map((record) => record.id)).size
  );
  if (
    challengeIds.size < challenges.length ||
    ownedRecordCount < segmentRecords.length
  ) {
    const message = `${challengeIds.size} of ${challenges.length} challenges and ${ownedRecordCount} of ${segmentRecords.length} records have a distinct id and an owner`;
    return err(new AppError('backup_legs_mismatch', message));
  }
  return ok(walks);
}

function buildBackup(file: BackupV2): AppResult<Backup> {
  const { exportedAt, activeChallengeId } = file;
  return joinWalks(file).map((walks) => ({
    exportedAt,
    activeChallengeId,
    walks: walks.map((walk) => pauseIfInProgress(walk, Date.parse(exportedAt))),
  }));
}

export function parseBackup(fileText: string): AppResult<Backup> {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  return parseJson(text)
    .mapErr((cause) => createSyntaxError(text, cause))
    .andThen(validateFile)
    .andThen(buildBackup);
}
