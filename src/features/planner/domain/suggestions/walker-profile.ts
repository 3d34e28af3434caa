import { groupBy } from '@/core/collections/group-by';
import { memoizeByReference } from '@/core/collections/memoize-by-reference';
import { type DayNumber, toDayNumber } from '@/core/time/japan-time';
import { compareTimestamps } from '@/core/time/timestamp';
import {
  type Challenge,
  isChallengeOpen,
} from '@/features/challenges/domain/challenge';
import { calculatePace, type Pace } from '@/features/challenges/domain/pace';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { sortWalksByLatestLeg } from '@/features/challenges/domain/sort-walks';
import { listVisits } from '@/features/challenges/domain/visits';
import { listRecords, type Walk } from '@/features/challenges/domain/walk';
import { type Line, LINES } from '@/features/rail/domain/line';
import type { StationId } from '@/features/rail/domain/station';

/** The pace is that of this many latest challenges, so it follows the walker's fitness. */
const PACE_WALK_COUNT = 50;

export interface LineProfile {
  readonly line: Line;
  /** Has an entry for each walked station. */
  readonly lastVisitDays: ReadonlyMap<StationId, DayNumber>;
  /** Each run of unwalked stations, with the walked station at each end. */
  readonly gaps: readonly (readonly StationId[])[];
  /** The most recently changed comes first. */
  readonly openChallenges: readonly Challenge[];
}

/** What the suggestions need of a history. */
export interface WalkerProfile {
  readonly pace: Pace;
  readonly lines: readonly LineProfile[];
  readonly lastRecord: SegmentRecord | undefined;
}

function collectLastVisitDays(
  walks: readonly Walk[]
): Map<StationId, DayNumber> {
  const timestamps = new Map<StationId, string>();
  for (const { records } of walks) {
    for (const { stationId, visitedAt } of listVisits(records)) {
      if (visitedAt > (timestamps.get(stationId) ?? '')) {
        timestamps.set(stationId, visitedAt);
      }
    }
  }
  return new Map(
    [...timestamps].map(([id, visitedAt]) => [id, toDayNumber(visitedAt)])
  );
}

function listGaps(
  line: Line,
  lastVisitDays: LineProfile['lastVisitDays']
): StationId[][] {
  // A second lap includes the gap that spans a loop's first station.
  const stationIds = line.isLoop
    ? [...line.stationIds, ...line.stationIds]
    : line.stationIds;
  const walkedIndices = stationIds.flatMap((id, index) =>
    lastVisitDays.has(id) ? [index] : []
  );
  return walkedIndices
    .slice(1)
    .map((endIndex, index) =>
      stationIds.slice(walkedIndices[index], endIndex + 1)
    )
    .filter((gap) => gap.some((id) => !lastVisitDays.has(id)));
}

function buildLineProfile(line: Line, walks: readonly Walk[]): LineProfile {
  const lastVisitDays = collectLastVisitDays(walks);
  return {
    line,
    lastVisitDays,
    gaps: listGaps(line, lastVisitDays),
    openChallenges: walks
      .map((walk) => walk.challenge)
      .filter(isChallengeOpen)
      .sort((a, b) => compareTimestamps(b.updatedAt, a.updatedAt)),
  };
}

/** Memoized, so that a new time or start station reads no record. */
export const buildWalkerProfile = memoizeByReference(
  (walks: readonly Walk[]): WalkerProfile => {
    const walksByLineId = groupBy(walks, (walk) => walk.challenge.lineId);
    const latestWalks = sortWalksByLatestLeg(
      walks.filter((walk) => walk.records.length > 0)
    ).slice(0, PACE_WALK_COUNT);
    return {
      pace: calculatePace(listRecords(latestWalks)),
      lines: LINES.map((line) =>
        buildLineProfile(line, walksByLineId.get(line.id) ?? [])
      ),
      lastRecord: latestWalks[0]?.records.at(-1),
    };
  }
);
