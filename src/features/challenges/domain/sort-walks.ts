import { compareTimestamps } from '@/core/time/timestamp';

import type { Walk } from './walk';

/** A challenge without legs counts from its creation. */
function getLatestTimestamp({ challenge, records }: Walk): string {
  return records.at(-1)?.arrivedAt ?? challenge.createdAt;
}

/** Sorts by the latest arrival, newest first. */
export function sortWalksByLatestLeg(walks: readonly Walk[]): Walk[] {
  return [...walks].sort((a, b) =>
    compareTimestamps(getLatestTimestamp(b), getLatestTimestamp(a))
  );
}
