import { getItem } from '@/core/collections/get-item';
import { getLine } from '@/features/rail/domain/line';
import { getStopIndexAfter, type Route } from '@/features/rail/domain/route';

import type { Challenge } from '../domain/challenge';
import { TIME_SOURCES_V2 } from '../domain/format-2';
import type { Attachments, SegmentRecord } from '../domain/segment-record';
import type {
  AttachmentRow,
  ChallengeRow,
  RecordRow,
  RouteRow,
} from './storage-format-2';

export interface IdentifiedRoute extends Route {
  readonly id: string;
}

export function encodeRoute(
  challengeNumber: number,
  route: IdentifiedRoute
): RouteRow {
  const { id, lineId, direction, startIndex, legsTotal } = route;
  return [challengeNumber, id, lineId, direction, startIndex, legsTotal];
}

export function decodeRoute(row: RouteRow): IdentifiedRoute {
  const [, id, lineId, direction, startIndex, legsTotal] = row;
  return { id, lineId, direction, startIndex, legsTotal };
}

export function encodeChallenge(
  challengeNumber: number,
  challenge: Challenge,
  attachmentCount: number | null
): ChallengeRow {
  const timer = challenge.previousTimer;
  return [
    ...encodeRoute(challengeNumber, challenge),
    challenge.legsDone,
    challenge.currentIndex,
    challenge.status,
    challenge.createdAt,
    challenge.updatedAt,
    challenge.segmentStartedAt,
    challenge.pausedAt,
    challenge.pausedMsInSegment,
    challenge.completedAt,
    challenge.isOneStationAtATime,
    challenge.confirmedMovingMs,
    challenge.undoableLegCount,
    challenge.arrivalRecordedAt,
    timer && [timer.segmentStartedAt, timer.pausedAt, timer.pausedMsInSegment],
    attachmentCount,
  ];
}

export function decodeChallenge(row: ChallengeRow): Challenge {
  return {
    id: row[1],
    lineId: row[2],
    direction: row[3],
    startIndex: row[4],
    legsTotal: row[5],
    legsDone: row[6],
    currentIndex: row[7],
    status: row[8],
    createdAt: row[9],
    updatedAt: row[10],
    segmentStartedAt: row[11],
    pausedAt: row[12],
    pausedMsInSegment: row[13],
    completedAt: row[14],
    isOneStationAtATime: row[15],
    confirmedMovingMs: row[16],
    undoableLegCount: row[17],
    arrivalRecordedAt: row[18],
    previousTimer: row[19] && {
      segmentStartedAt: row[19][0],
      pausedAt: row[19][1],
      pausedMsInSegment: row[19][2],
    },
  };
}

export function getAttachmentCount(row: ChallengeRow): number | null {
  return row[20];
}

export function encodeRecords(
  challengeNumber: number,
  records: readonly SegmentRecord[]
): RecordRow[] {
  return records.map((record, legIndex) => [
    challengeNumber,
    legIndex,
    record.id,
    record.startedAt,
    record.arrivedAt,
    record.elapsedSec,
    record.distanceKm,
    record.kcal,
    TIME_SOURCES_V2.indexOf(record.timeSource),
  ]);
}

export function decodeRecord(
  row: RecordRow,
  route: IdentifiedRoute,
  attachments: Attachments | undefined
): SegmentRecord {
  const legIndex = row[1];
  const { stationIds } = getLine(route.lineId);
  return {
    id: row[2],
    challengeId: route.id,
    lineId: route.lineId,
    fromStationId: getItem(stationIds, getStopIndexAfter(route, legIndex)),
    toStationId: getItem(stationIds, getStopIndexAfter(route, legIndex + 1)),
    startedAt: row[3],
    arrivedAt: row[4],
    elapsedSec: row[5],
    distanceKm: row[6],
    kcal: row[7],
    timeSource: getItem(TIME_SOURCES_V2, row[8]),
    note: attachments?.note ?? null,
    photoId: attachments?.photoId ?? null,
  };
}

export function encodeAttachments(
  challengeNumber: number,
  records: readonly SegmentRecord[]
): AttachmentRow[] {
  const rows: AttachmentRow[] = [];
  for (const [index, { note, photoId }] of records.entries()) {
    if (note !== null) rows.push([challengeNumber, index, 'note', note]);
    if (photoId) rows.push([challengeNumber, index, 'photoId', photoId]);
  }
  return rows;
}

/** Maps each leg index to its attachments. A later row overrides an earlier one. */
export function decodeAttachments(
  rows: readonly AttachmentRow[] = []
): Map<number, Attachments> {
  const attachments = new Map<number, Attachments>();
  for (const [, legIndex, field, value] of rows) {
    const earlier = attachments.get(legIndex) ?? { note: null, photoId: null };
    attachments.set(legIndex, { ...earlier, [field]: value });
  }
  return attachments;
}
