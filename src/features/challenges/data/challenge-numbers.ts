import type { Walk } from '../domain/walk';
import type { Tables } from './storage-format-2';

/** The number that stands for each challenge's id in the stored rows. */
export interface ChallengeNumbering {
  readonly numbersById: ReadonlyMap<string, number>;
  /** No stored row has this number, or a higher one. */
  readonly nextNumber: number;
}

/** A later item of `sources` overrides an earlier one. */
export function collectNumbers(sources: readonly Tables[]): ChallengeNumbering {
  const idsByNumber = new Map<number, string>();
  let nextNumber = 0;

  for (const { routes, challenges, records, attachments } of sources) {
    for (const row of [...routes, ...challenges])
      idsByNumber.set(row[0], row[1]);
    for (const row of [...routes, ...challenges, ...records, ...attachments]) {
      nextNumber = Math.max(nextNumber, row[0] + 1);
    }
  }
  const numbersById = new Map(
    [...idsByNumber].map(([number, id]) => [id, number])
  );
  return { numbersById, nextNumber };
}

/** Gives the next numbers to the challenges of `walks` that have none. */
export function assignNumbers(
  { numbersById, nextNumber }: ChallengeNumbering,
  walks: readonly Walk[]
): ChallengeNumbering {
  const newEntries = walks
    .filter((walk) => !numbersById.has(walk.challenge.id))
    .map((walk, index) => [walk.challenge.id, nextNumber + index] as const);

  return {
    numbersById: new Map([...numbersById, ...newEntries]),
    nextNumber: nextNumber + newEntries.length,
  };
}

export function getChallengeNumber(
  { numbersById }: ChallengeNumbering,
  challengeId: string
): number {
  const challengeNumber = numbersById.get(challengeId);
  if (challengeNumber === undefined) {
    throw new Error(`challenge "${challengeId}" has no number`);
  }
  return challengeNumber;
}
