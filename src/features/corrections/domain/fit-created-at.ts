import { getItem } from '@/core/collections/get-item';
import { type Instant, toDayNumber } from '@/core/time/japan-time';
import type { Walk } from '@/features/challenges/domain/walk';

/**
 * Sets `createdAt`, which is the challenge's date in History, to the first leg's
 * start if a correction moved that from the date of `previousStart`.
 */
export function fitCreatedAt(walk: Walk, previousStart: Instant): Walk {
  const { startedAt } = getItem(walk.records, 0);
  if (toDayNumber(startedAt) === toDayNumber(previousStart)) return walk;
  return { ...walk, challenge: { ...walk.challenge, createdAt: startedAt } };
}
