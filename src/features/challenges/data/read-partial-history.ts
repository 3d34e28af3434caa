import * as v from 'valibot';

import type { JsonStorage } from '@/core/storage/json-storage';
import { readCollection } from '@/core/storage/read-collection';

import { ChallengeSchema } from '../domain/challenge';
import type { PartialHistory } from '../domain/challenge-repository';
import { readNotes } from './read-history';
import {
  CHALLENGES_KEY,
  decodeRecord,
  RecordGroupSchema,
  RECORDS_KEY,
  RecordTupleSchema,
} from './stored-format';

// These schemas read an invalid array item as null and keep the other items.
const LenientChallengesSchema = v.object({
  challenges: v.array(v.fallback(v.nullable(ChallengeSchema), null)),
});
const LenientGroupSchema = v.object({
  ...RecordGroupSchema.entries,
  records: v.array(v.fallback(v.nullable(RecordTupleSchema), null)),
});
const LenientRecordsSchema = v.object({
  groups: v.array(v.fallback(v.nullable(LenientGroupSchema), null)),
});

export async function readPartialHistory(
  storage: JsonStorage
): Promise<PartialHistory> {
  const [challengesResult, recordsResult, storedNotes] = await Promise.all([
    readCollection(storage, CHALLENGES_KEY, LenientChallengesSchema),
    readCollection(storage, RECORDS_KEY, LenientRecordsSchema),
    readNotes(storage),
  ]);
  const challenges = challengesResult.unwrapOr(null)?.challenges ?? [null];
  const groups = recordsResult.unwrapOr(null)?.groups ?? [];

  return {
    ...storedNotes,
    challenges: challenges.filter((challenge) => challenge !== null),
    hasUnreadableChallenges: challenges.includes(null),
    recordsByChallengeId: new Map(
      groups
        .filter((group) => group !== null)
        .map((group) => [
          group.challengeId,
          group.records.map((tuple) => tuple && decodeRecord(tuple, group)),
        ])
    ),
  };
}
