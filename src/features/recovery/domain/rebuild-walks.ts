import type { PartialRecords } from '@/features/challenges/domain/challenge-repository';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import {
  createChallenge,
  markChallengePaused,
  setLegsDone,
  startNextLeg,
} from '@/features/challenges/domain/transitions';
import { isRecordOfLeg, type Walk } from '@/features/challenges/domain/walk';
import { getLine } from '@/features/rail/domain/line';
import {
  countLegs,
  DIRECTIONS,
  type Route,
} from '@/features/rail/domain/route';

function findRouteStartingWith(record: SegmentRecord): Route | undefined {
  const { lineId, fromStationId } = record;
  const startIndex = getLine(lineId).stationIds.indexOf(fromStationId);
  return DIRECTIONS.map((direction) => ({
    lineId,
    direction,
    startIndex,
  })).find((route) => countLegs(route) > 0 && isRecordOfLeg(record, route, 0));
}

/** Appends `record`, leaving the challenge completed or paused at its arrival. */
function appendRecord(walk: Walk, record: SegmentRecord): Walk {
  const challengeId = walk.challenge.id;
  const records = [...walk.records, { ...record, challengeId }];
  const arrivalMs = Date.parse(record.arrivedAt);
  const challenge = startNextLeg(
    setLegsDone(walk.challenge, records.length),
    arrivalMs
  );
  return challenge.status === 'completed'
    ? { challenge, records }
    : { challenge: markChallengePaused(challenge, arrivalMs), records };
}

function isNextRecord({ challenge }: Walk, record: SegmentRecord): boolean {
  return (
    challenge.status !== 'completed' &&
    isRecordOfLeg(record, challenge, challenge.legsDone)
  );
}

/**
 * Rebuilds a damaged challenge from its readable records.
 * Each run of consecutive legs becomes a walk. The run that
 * starts at the first leg keeps the challenge's id, so a backup can extend it;
 * a later run takes the id of its first record.
 */
export function rebuildWalks(records: PartialRecords): Walk[] {
  const walks: Walk[] = [];

  for (const [index, record] of records.entries()) {
    if (record === null) continue;

    const lastWalk = walks.at(-1);
    if (lastWalk && isNextRecord(lastWalk, record)) {
      walks[walks.length - 1] = appendRecord(lastWalk, record);
      continue;
    }

    const route = findRouteStartingWith(record);
    if (!route) continue;
    const id = index === 0 ? record.challengeId : record.id;
    const challenge = createChallenge(id, route, Date.parse(record.startedAt));
    walks.push(appendRecord({ challenge, records: [] }, record));
  }
  return walks;
}
