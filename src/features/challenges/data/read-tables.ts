import * as v from 'valibot';

import { toTimestamp } from '@/core/time/timestamp';

import {
  migrateChallengesKey,
  migrateNotesKey,
  migrateRecordsKey,
} from './migrate-format-1';
import { readKey, readRows } from './read-key';
import {
  AttachmentRowSchema,
  ChallengeRowSchema,
  ChallengesKeySchema,
  FIRST_REVISION,
  NotesKeySchema,
  RecordRowSchema,
  RecordsKeySchema,
  RouteRowSchema,
  SCHEMA_VERSIONS,
  STORAGE_KEYS,
  type StorageKey,
  type StoredTexts,
  type Tables,
} from './storage-format-2';

export interface TablesReading {
  /** Every valid row of the committed revisions. */
  readonly tables: Tables;
  /** Keys that are absent, truncated, lack the committed revision or have an invalid row. */
  readonly invalidKeys: readonly StorageKey[];
  /** Keys in format 1, or with rows that the committed revision does not have. */
  readonly outdatedKeys: readonly StorageKey[];
  readonly isTooNew: boolean;
}

/** Format 1 did not write a key until it had an item. */
const EMPTY_FORMAT_1_TEXTS: StoredTexts = {
  segmentRecords: '{"schemaVersion":1,"groups":[]}',
  arrivalNotes: '{"schemaVersion":1,"notes":{}}',
};

/** Reads whatever is valid in `texts`, migrating each key that is in format 1. */
export function readTables(texts: StoredTexts, now: number): TablesReading {
  const challenges = readKey(texts.challenges, ChallengesKeySchema, (json) =>
    migrateChallengesKey(json, toTimestamp(now))
  );
  const {
    recordsRevision = null,
    notesRevision = null,
    activeChallengeId = null,
    challenges: challengeItems = [],
  } = challenges.value ?? {};
  const challengeRows = challengeItems.filter((item) =>
    v.is(ChallengeRowSchema, item)
  );
  const hasAllChallenges =
    challenges.isComplete && challengeRows.length === challengeItems.length;
  const allTexts =
    challenges.schemaVersion === 1
      ? { ...EMPTY_FORMAT_1_TEXTS, ...texts }
      : texts;

  const segmentRecords = readKey(
    allTexts.segmentRecords,
    RecordsKeySchema,
    (json) => migrateRecordsKey(json, challengeRows, hasAllChallenges)
  );
  const recordsKey = segmentRecords.value;
  const routes = readRows(
    recordsKey,
    recordsKey?.routes,
    recordsRevision,
    RouteRowSchema
  );
  const records = readRows(
    recordsKey,
    recordsKey?.records,
    recordsRevision,
    RecordRowSchema
  );

  const arrivalNotes = readKey(allTexts.arrivalNotes, NotesKeySchema, (json) =>
    migrateNotesKey(json, records.items)
  );
  const notesKey = arrivalNotes.value;
  const attachments = readRows(
    notesKey,
    notesKey?.attachments,
    notesRevision,
    AttachmentRowSchema
  );

  const keys = { challenges, segmentRecords, arrivalNotes };
  const isValid = {
    challenges: hasAllChallenges,
    segmentRecords:
      segmentRecords.isComplete && routes.isValid && records.isValid,
    arrivalNotes: arrivalNotes.isComplete && attachments.isValid,
  };
  const hasUnusedRows = {
    challenges: false,
    segmentRecords: routes.hasUnusedRows || records.hasUnusedRows,
    arrivalNotes: attachments.hasUnusedRows,
  };

  return {
    tables: {
      recordsRevision: recordsRevision ?? FIRST_REVISION,
      notesRevision: notesRevision ?? FIRST_REVISION,
      activeChallengeId,
      challenges: challengeRows,
      routes: routes.rows,
      records: records.rows,
      attachments: attachments.rows,
    },
    invalidKeys: STORAGE_KEYS.filter((key) => !isValid[key]),
    outdatedKeys: STORAGE_KEYS.filter(
      (key) =>
        hasUnusedRows[key] || keys[key].schemaVersion < SCHEMA_VERSIONS[key]
    ),
    isTooNew: STORAGE_KEYS.some(
      (key) => keys[key].schemaVersion > SCHEMA_VERSIONS[key]
    ),
  };
}
