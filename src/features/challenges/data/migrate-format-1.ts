// Each function migrates one key, and returns a key of any other version as it
// is. An invalid item becomes an invalid row, so that damage is still detected.
import * as v from 'valibot';

import { getLine } from '@/features/rail/domain/line';
import {
  createRouteToEnd,
  DIRECTIONS,
  getStopAfter,
  listStartStops,
  type Route,
} from '@/features/rail/domain/route';

import type { Challenge } from '../domain/challenge';
import { ChallengeV1Schema, migrateChallenge } from '../domain/format-1';
import { TIME_SOURCES_V2 } from '../domain/format-2';
import { isChallengeConsistent } from '../domain/walk';
import { decodeChallenge, encodeChallenge, encodeRoute } from './rows';
import {
  ChallengesKeyV1Schema,
  NotesKeyV1Schema,
  type RecordGroupV1,
  RecordGroupV1Schema,
  RecordsKeyV1Schema,
  type RecordTupleV1,
  RecordTupleV1Schema,
} from './storage-format-1';
import { type ChallengeRow, FIRST_REVISION } from './storage-format-2';

const HEADER = {
  schemaVersion: 2,
  oldRevision: FIRST_REVISION,
  newRevision: FIRST_REVISION,
};

const TIMER_SOURCE_INDEX = TIME_SOURCES_V2.indexOf('timer');

/** The start of a record row, which also an invalid record keeps for its note. */
const RecordKeySchema = v.tuple([v.number(), v.number(), v.string()]);

interface MigratedGroup {
  readonly routeRow: unknown;
  readonly recordRows: unknown[];
}

const INVALID_GROUP: MigratedGroup = { routeRow: null, recordRows: [] };

export function migrateChallengesKey(
  json: unknown,
  migratedAt: string
): unknown {
  const key = v.safeParse(ChallengesKeyV1Schema, json);
  if (!key.success) return json;

  const challenges = key.output.challenges.map((item, challengeNumber) => {
    const parsed = v.safeParse(ChallengeV1Schema, item);
    if (!parsed.success) return null;
    return encodeChallenge(
      challengeNumber,
      migrateChallenge(parsed.output, migratedAt),
      null
    );
  });
  return {
    schemaVersion: 2,
    recordsRevision: FIRST_REVISION,
    notesRevision: FIRST_REVISION,
    activeChallengeId: key.output.activeChallengeId,
    challenges,
  };
}

function isTupleOfLeg(
  item: unknown,
  route: Route,
  legIndex: number
): item is RecordTupleV1 {
  return (
    legIndex < route.legsTotal &&
    v.is(RecordTupleV1Schema, item) &&
    item[1] === getStopAfter(route, legIndex).station.id &&
    item[2] === getStopAfter(route, legIndex + 1).station.id
  );
}

/** Finds the route of a group whose challenge is invalid. */
function inferRoute({ lineId, records }: RecordGroupV1): Route | undefined {
  return DIRECTIONS.flatMap((direction) =>
    listStartStops(getLine(lineId), direction).map(({ index }) =>
      createRouteToEnd({ lineId, direction, startIndex: index })
    )
  ).find((route) =>
    records.some((item, index) => isTupleOfLeg(item, route, index))
  );
}

function migrateRecord(
  item: unknown,
  itemIndex: number,
  challengeNumber: number,
  route: Route
): unknown[] {
  // After a missing item, the leg's index is greater than the item's.
  for (let legIndex = itemIndex; legIndex < route.legsTotal; legIndex += 1) {
    if (!isTupleOfLeg(item, route, legIndex)) continue;
    const [id, , , ...values] = item;
    return [challengeNumber, legIndex, id, ...values, TIMER_SOURCE_INDEX];
  }
  return [challengeNumber, itemIndex, Array.isArray(item) && item[0]];
}

function migrateGroup(
  group: RecordGroupV1,
  challengeNumber: number,
  challengeRow: ChallengeRow | undefined
): MigratedGroup {
  const challenge = challengeRow && decodeChallenge(challengeRow);
  const isValid = challenge !== undefined && isChallengeConsistent(challenge);
  const route = isValid ? challenge : inferRoute(group);
  if (!route) return INVALID_GROUP;

  // A challenge owns its first `legsDone` records. Others are uncommitted.
  const items = isValid
    ? group.records.slice(0, challenge.legsDone)
    : group.records;
  return {
    routeRow: encodeRoute(challengeNumber, { ...route, id: group.challengeId }),
    recordRows: items.map((item, index) =>
      migrateRecord(item, index, challengeNumber, route)
    ),
  };
}

/**
 * A group without a challenge was deleted, unless a challenge on its line lacks
 * records. Then its id is damaged, or an interrupted recovery split it off.
 */
function reassignOrphanGroups(
  groups: readonly RecordGroupV1[],
  challenges: readonly Challenge[]
): RecordGroupV1[] {
  const groupsById = new Map(groups.map((group) => [group.challengeId, group]));
  const challengeIds = new Set(challenges.map(({ id }) => id));
  const orphanGroups = groups.filter(
    (group) => !challengeIds.has(group.challengeId)
  );

  return challenges.map(({ id, lineId, legsDone }) => {
    const records = groupsById.get(id)?.records ?? [];
    const orphanRecords = orphanGroups
      .filter((group) => group.lineId === lineId && records.length < legsDone)
      .flatMap((group) => group.records);
    return { challengeId: id, lineId, records: records.concat(orphanRecords) };
  });
}

export function migrateRecordsKey(
  json: unknown,
  challengeRows: readonly ChallengeRow[],
  hasAllChallenges: boolean
): unknown {
  const key = v.safeParse(RecordsKeyV1Schema, json);
  if (!key.success) return json;

  const rowsById = new Map(challengeRows.map((row) => [row[1], row]));
  const firstUnusedNumber = (challengeRows.at(-1)?.[0] ?? -1) + 1;
  const validGroups = key.output.groups.flatMap((item) => {
    const group = v.safeParse(RecordGroupV1Schema, item);
    return group.success ? group.output : [];
  });
  const ownedGroups = hasAllChallenges
    ? reassignOrphanGroups(validGroups, challengeRows.map(decodeChallenge))
    : validGroups;
  const groups = ownedGroups.map((group, groupIndex) => {
    const row = rowsById.get(group.challengeId);
    return migrateGroup(group, row?.[0] ?? firstUnusedNumber + groupIndex, row);
  });
  return {
    ...HEADER,
    routes: {
      kept: groups.map((group) => group.routeRow),
      added: [],
      removed: [],
    },
    records: {
      kept: groups.flatMap((group) => group.recordRows),
      added: [],
      removed: [],
    },
  };
}

/** Leaves out a note without a record, because its leg was removed. */
export function migrateNotesKey(
  json: unknown,
  recordRows: readonly unknown[]
): unknown {
  const key = v.safeParse(NotesKeyV1Schema, json);
  if (!key.success) return json;

  const notesById = new Map(Object.entries(key.output.notes));
  const rows = recordRows
    .filter((row) => v.is(RecordKeySchema, row))
    .filter(([, , id]) => notesById.has(id))
    .map(([challengeNumber, legIndex, id]) => [
      challengeNumber,
      legIndex,
      'note',
      notesById.get(id),
    ]);
  return { ...HEADER, attachments: { kept: rows, added: [], removed: [] } };
}
