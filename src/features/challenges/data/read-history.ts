import { groupBy } from '@/core/collections/group-by';
import { sumBy } from '@/core/collections/sum-by';
import { parseJson } from '@/core/json/parse-json';
import { countLegsToEnd, isValidRoute } from '@/features/rail/domain/route';

import {
  isWalkComplete,
  type PartialHistory,
  type PartialWalk,
} from '../domain/recovery/partial-history';
import { countAttachments } from '../domain/segment-record';
import { isChallengeConsistent } from '../domain/walk';
import { readTables, type TablesReading } from './read-tables';
import {
  decodeAttachments,
  decodeChallenge,
  decodeRecord,
  decodeRoute,
  getAttachmentCount,
  type IdentifiedRoute,
} from './rows';
import type { StoredTexts, Tables } from './storage-format-2';

export interface HistoryReading extends TablesReading {
  readonly status: 'valid' | 'empty' | 'invalid' | 'tooNew';
  readonly partial: PartialHistory;
}

interface RowOwner extends Pick<PartialWalk, 'challenge'> {
  readonly route: IdentifiedRoute;
  readonly attachmentCount: number | null;
}

/** Maps each number to its valid challenge or, without one, to its route row. */
function collectOwners({ challenges, routes }: Tables): Map<number, RowOwner> {
  const owners = new Map<number, RowOwner>();
  for (const row of challenges) {
    const challenge = decodeChallenge(row);
    if (!isChallengeConsistent(challenge)) continue;
    owners.set(row[0], {
      challenge,
      route: challenge,
      attachmentCount: getAttachmentCount(row),
    });
  }
  for (const row of routes) {
    const route = decodeRoute(row);
    if (owners.has(row[0]) || !isValidRoute(route)) continue;
    owners.set(row[0], { challenge: null, route, attachmentCount: null });
  }
  return owners;
}

function joinWalks({ tables, invalidKeys }: TablesReading): PartialWalk[] {
  const recordRows = groupBy(tables.records, (row) => row[0]);
  const attachmentRows = groupBy(tables.attachments, (row) => row[0]);

  return [...collectOwners(tables)].map(([challengeNumber, owner]) => {
    const { challenge, route, attachmentCount } = owner;
    const maxLegCount = countLegsToEnd(route);
    const attachmentsByLegIndex = decodeAttachments(
      attachmentRows.get(challengeNumber)?.filter((row) => row[1] < maxLegCount)
    );
    const recordsByLegIndex = new Map(
      recordRows
        .get(challengeNumber)
        ?.filter((row) => row[1] < maxLegCount)
        .map((row) => [
          row[1],
          decodeRecord(row, route, attachmentsByLegIndex.get(row[1])),
        ])
    );
    // Format 1 has no count, and cannot assign the note of a lost record.
    const hasAllAttachments =
      attachmentCount === null
        ? !invalidKeys.includes('arrivalNotes') &&
          recordsByLegIndex.size >= (challenge?.legsDone ?? 0)
        : countAttachments(attachmentsByLegIndex.values()) >= attachmentCount;

    return {
      id: route.id,
      route,
      challenge,
      recordsByLegIndex,
      attachmentsByLegIndex,
      hasAllAttachments,
    };
  });
}

/** True if every row belongs to exactly one complete walk. */
function areTablesConsistent(
  tables: Tables,
  walks: readonly PartialWalk[]
): boolean {
  return (
    walks.every(isWalkComplete) &&
    new Set(walks.map((walk) => walk.id)).size === tables.challenges.length &&
    sumBy(walks, (walk) => walk.recordsByLegIndex.size) ===
      tables.records.length &&
    sumBy(walks, (walk) =>
      countAttachments(walk.attachmentsByLegIndex.values())
    ) === tables.attachments.length
  );
}

function getStatus(
  texts: StoredTexts,
  { tables, invalidKeys, isTooNew }: TablesReading,
  walks: readonly PartialWalk[]
): HistoryReading['status'] {
  if (isTooNew) return 'tooNew';

  // A kill during the first launch can leave empty keys without `challenges`.
  const isEmpty =
    texts.challenges === undefined &&
    tables.records.length + tables.attachments.length === 0 &&
    Object.values(texts).every((text) => parseJson(text).isOk());
  if (isEmpty) return 'empty';
  return invalidKeys.length === 0 && areTablesConsistent(tables, walks)
    ? 'valid'
    : 'invalid';
}

/** Reads every valid part of `texts`, and says whether they form a valid history. */
export function readHistory(texts: StoredTexts, now: number): HistoryReading {
  const reading = readTables(texts, now);
  const walks = joinWalks(reading);

  return {
    ...reading,
    status: getStatus(texts, reading, walks),
    partial: {
      walks,
      activeChallengeId: reading.tables.activeChallengeId,
      hasAllChallenges:
        !reading.invalidKeys.includes('challenges') &&
        walks.length >= reading.tables.challenges.length,
    },
  };
}
