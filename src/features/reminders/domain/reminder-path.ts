import { isLegOverdue } from '@/features/challenges/domain/leg-timer';
import {
  findActiveWalk,
  type WalkHistory,
} from '@/features/challenges/domain/walk-history';

import type { ReminderKind } from './notification-service';

/**
 * Returns the route that a tapped reminder opens. It is derived from the current
 * `history`, so that a stale reminder opens no deleted challenge or needless sheet.
 */
export function getReminderPath(
  kind: ReminderKind,
  history: WalkHistory,
  now: number
): '/' | '/find' | `/walk/${string}` {
  const challenge = findActiveWalk(history)?.challenge;
  if (!challenge) return kind === 'walk' ? '/find' : '/';

  const walkPath = `/walk/${challenge.id}` as const;
  return kind === 'timer' && isLegOverdue(challenge, now)
    ? `${walkPath}?sheet=fixTimer`
    : walkPath;
}
