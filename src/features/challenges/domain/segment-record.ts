import { estimateKcal } from '@/features/rail/domain/estimates';
import type { LineId } from '@/features/rail/domain/line-definition';
import type { Leg } from '@/features/rail/domain/route';
import type { StationId } from '@/features/rail/domain/station';

/**
 * Where a leg's times come from: the `timer`, the `walker` who entered or
 * confirmed them, an `estimate` by the app, or the `recovery` of a lost record.
 */
export type TimeSource = 'timer' | 'walker' | 'estimate' | 'recovery';

export interface LegTimes {
  readonly startedAt: string;
  /** Earlier than `startedAt` if the clock was set back during the leg. */
  readonly arrivedAt: string;
  /** The moving time, at least 1. */
  readonly elapsedSec: number;
  readonly timeSource: TimeSource;
}

/** What the walker adds to an arrival. */
export interface Attachments {
  readonly note: string | null;
  readonly photoId: string | null;
}

/** One walked leg. */
export interface SegmentRecord extends LegTimes, Attachments {
  readonly id: string;
  readonly challengeId: string;
  readonly lineId: LineId;
  readonly fromStationId: StationId;
  readonly toStationId: StationId;
  readonly distanceKm: number;
  readonly kcal: number;
}

export function createRecord(
  ids: Pick<SegmentRecord, 'id' | 'challengeId'>,
  leg: Leg,
  times: LegTimes
): SegmentRecord {
  return {
    ...ids,
    lineId: leg.from.line.id,
    fromStationId: leg.from.station.id,
    toStationId: leg.to.station.id,
    ...times,
    distanceKm: leg.distanceKm,
    kcal: estimateKcal(leg.distanceKm),
    note: null,
    photoId: null,
  };
}

export function hasAttachments({ note, photoId }: Attachments): boolean {
  return note !== null || photoId !== null;
}

export function countAttachments(legs: Iterable<Attachments>): number {
  let count = 0;
  for (const { note, photoId } of legs)
    count += Number(note !== null) + Number(photoId !== null);
  return count;
}

/** Takes the note and the photo of `source` where `record` has none. */
export function fillAttachments(
  record: SegmentRecord,
  source: Attachments | undefined
): SegmentRecord {
  return {
    ...record,
    note: record.note ?? source?.note ?? null,
    photoId: record.photoId ?? source?.photoId ?? null,
  };
}
