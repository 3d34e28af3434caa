import { compareTimestamps } from '@/core/time/timestamp';
import { isChallengeOpen } from '@/features/challenges/domain/challenge';
import { calculateMovingMs } from '@/features/challenges/domain/leg-timer';
import {
  fillAttachments,
  type SegmentRecord,
} from '@/features/challenges/domain/segment-record';
import { listRecords, type Walk } from '@/features/challenges/domain/walk';

import type { Versions, VersionSource } from './match-versions';

const TIME_FIELDS = ['startedAt', 'arrivedAt', 'elapsedSec'] as const;
const COMPARED_FIELDS = [
  'id',
  ...TIME_FIELDS,
  'timeSource',
  'note',
  'photoId',
] as const;

/** What choosing one version discards from the other. */
export interface Losses {
  readonly legs: number;
  readonly times: number;
  readonly notes: number;
  readonly photos: number;
}

function getLegKey(record: SegmentRecord): string {
  return `${record.fromStationId} ${record.toStationId}`;
}

function indexByLeg(walks: readonly Walk[]): Map<string, SegmentRecord> {
  return new Map(
    listRecords(walks).map((record) => [getLegKey(record), record])
  );
}

function getOtherVersion(
  versions: Versions,
  source: VersionSource
): readonly Walk[] {
  return source === 'local' ? versions.backup : versions.local;
}

/** A recovered record stands for the lost one, so it matches any id on its leg. */
function isSameRecord(
  record: SegmentRecord,
  other: SegmentRecord | undefined
): boolean {
  return (
    other !== undefined &&
    (record.id === other.id || record.timeSource === 'recovery')
  );
}

function containsRecords(
  container: readonly Walk[],
  walks: readonly Walk[]
): boolean {
  const recordsByLeg = indexByLeg(container);
  return listRecords(walks).every((record) =>
    isSameRecord(record, recordsByLeg.get(getLegKey(record)))
  );
}

export function getLastUpdatedAt(walks: readonly Walk[]): string {
  const timestamps = walks.map((walk) => walk.challenge.updatedAt);
  return timestamps.sort(compareTimestamps).at(-1) ?? '';
}

function isSameWalk(local: Walk, backup: Walk): boolean {
  const { challenge } = local;
  const isSameStatus = isChallengeOpen(challenge)
    ? isChallengeOpen(backup.challenge)
    : challenge.status === backup.challenge.status;
  // A backup pauses a running timer, so the timer differs only if changed later.
  const backupMs = Date.parse(backup.challenge.updatedAt);
  const isSameTimer =
    backup.challenge.updatedAt <= challenge.updatedAt ||
    calculateMovingMs(backup.challenge, backupMs) ===
      calculateMovingMs(challenge, backupMs);

  return (
    challenge.id === backup.challenge.id &&
    challenge.legsTotal === backup.challenge.legsTotal &&
    challenge.isOneStationAtATime === backup.challenge.isOneStationAtATime &&
    isSameStatus &&
    isSameTimer &&
    local.records.length === backup.records.length &&
    local.records.every((record, index) =>
      COMPARED_FIELDS.every(
        (field) => record[field] === backup.records[index]?.[field]
      )
    )
  );
}

export function areVersionsEqual({ local, backup }: Versions): boolean {
  return backup.every((backupWalk) =>
    local.some((localWalk) => isSameWalk(localWalk, backupWalk))
  );
}

/** Selects a version that removes no local leg. */
export function selectDefaultSource({
  local,
  backup,
}: Versions): VersionSource {
  const isTimerRunning = local.some(
    (walk) => walk.challenge.status === 'walking'
  );
  if (isTimerRunning || !containsRecords(backup, local)) return 'local';
  if (!containsRecords(local, backup)) return 'backup';
  return getLastUpdatedAt(backup) > getLastUpdatedAt(local)
    ? 'backup'
    : 'local';
}

/**
 * Returns the version of `source`. On the same legs, the other version supplies
 * missing notes and photos, and the originals of recovered records.
 */
export function resolveVersions(
  versions: Versions,
  source: VersionSource
): Walk[] {
  const otherRecordsByLeg = indexByLeg(getOtherVersion(versions, source));

  return versions[source].map(({ challenge, records }) => ({
    challenge,
    records: records.map((record) => {
      const other = otherRecordsByLeg.get(getLegKey(record));
      const { note, photoId } = fillAttachments(record, other);
      const base = other && record.timeSource === 'recovery' ? other : record;
      return { ...base, challengeId: challenge.id, note, photoId };
    }),
  }));
}

/** Compares the other version with the result of choosing `source`. */
export function countLosses(versions: Versions, source: VersionSource): Losses {
  const keptByLeg = indexByLeg(resolveVersions(versions, source));
  const losses = { legs: 0, times: 0, notes: 0, photos: 0 };

  for (const record of listRecords(getOtherVersion(versions, source))) {
    const kept = keptByLeg.get(getLegKey(record));
    if (!kept) losses.legs += 1;
    else if (TIME_FIELDS.some((field) => kept[field] !== record[field]))
      losses.times += 1;
    if (record.note !== null && record.note !== kept?.note) losses.notes += 1;
    if (record.photoId !== null && record.photoId !== kept?.photoId)
      losses.photos += 1;
  }
  return losses;
}
