import { compareTimestamps } from '@/core/time/timestamp';
import { isChallengeOpen } from '@/features/challenges/domain/challenge';
import { calculateMovingMs } from '@/features/challenges/domain/leg-timer';
import {
  fillAttachments,
  type SegmentRecord,
} from '@/features/challenges/domain/segment-record';
import { markChallengeUpdated } from '@/features/challenges/domain/transitions';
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

/** Pairs each record of `walks` with its id in `otherWalks`, or else with its leg. */
function pairRecords(
  walks: readonly Walk[],
  otherWalks: readonly Walk[]
): Map<SegmentRecord, SegmentRecord | undefined> {
  const records = listRecords(walks);
  const otherRecords = listRecords(otherWalks);
  const ids = new Set(records.map((record) => record.id));
  const othersById = new Map(otherRecords.map((other) => [other.id, other]));
  const unpairedByLeg = new Map(
    otherRecords
      .filter((other) => !ids.has(other.id))
      .map((other) => [getLegKey(other), other])
  );

  return new Map(
    records.map((record) => [
      record,
      othersById.get(record.id) ?? unpairedByLeg.get(getLegKey(record)),
    ])
  );
}

/** A recovered record matches the lost record, regardless of its id. */
function isRecovered(record: SegmentRecord): boolean {
  return record.timeSource === 'recovery';
}

function getOtherVersion(
  versions: Versions,
  source: VersionSource
): readonly Walk[] {
  return source === 'local' ? versions.backup : versions.local;
}

function containsRecords(
  container: readonly Walk[],
  walks: readonly Walk[]
): boolean {
  return [...pairRecords(walks, container)].every(
    ([record, other]) =>
      other && (other.id === record.id || isRecovered(record))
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
  const pairs = pairRecords(
    versions[source],
    getOtherVersion(versions, source)
  );
  // Just after both versions, so that a later backup is still the newer one.
  const updatedMs =
    Date.parse(getLastUpdatedAt([...versions.local, ...versions.backup])) + 1;

  return versions[source].map(({ challenge, records }) => ({
    challenge: markChallengeUpdated(challenge, updatedMs),
    records: records.map((record) => {
      const other = pairs.get(record);
      const { note, photoId } = fillAttachments(record, other);
      const base =
        other && isRecovered(record) && !isRecovered(other) ? other : record;
      return { ...base, challengeId: challenge.id, note, photoId };
    }),
  }));
}

/** Compares the other version with the result of choosing `source`. */
export function countLosses(versions: Versions, source: VersionSource): Losses {
  const pairs = pairRecords(
    getOtherVersion(versions, source),
    resolveVersions(versions, source)
  );
  const losses = { legs: 0, times: 0, notes: 0, photos: 0 };

  for (const [record, kept] of pairs) {
    if (!kept) losses.legs += 1;
    else if (
      !isRecovered(record) &&
      TIME_FIELDS.some((field) => kept[field] !== record[field])
    )
      losses.times += 1;
    if (record.note !== null && record.note !== kept?.note) losses.notes += 1;
    if (record.photoId !== null && record.photoId !== kept?.photoId)
      losses.photos += 1;
  }
  return losses;
}
