import { type ReactNode, useDeferredValue } from 'react';

import type { DayNumber } from '@/core/time/japan-time';

import type { DayWalk } from '../../../domain/day-walks';
import { DayWalkCard } from './_day-walk-card';

interface DayWalkListProps {
  readonly dayWalks: readonly DayWalk[];
  readonly today: DayNumber;
}

/** Renders its cards after the first frame, so that their stamps do not delay the calendar. */
export function DayWalkList({ dayWalks, today }: DayWalkListProps): ReactNode {
  const cardCount = useDeferredValue(dayWalks.length, 0);

  return dayWalks
    .slice(0, cardCount)
    .map((dayWalk) => (
      <DayWalkCard
        key={dayWalk.lastRecord.id}
        dayWalk={dayWalk}
        isToday={dayWalk.day === today}
      />
    ));
}
