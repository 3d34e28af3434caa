import type { ReactNode } from 'react';

import { useDeferredItems } from '@/core/state/use-deferred-items';
import type { DayNumber } from '@/core/time/japan-time';

import type { DayWalk } from '../../../domain/day-walks';
import { DayWalkCard } from './_day-walk-card';

interface DayWalkListProps {
  readonly dayWalks: readonly DayWalk[];
  readonly today: DayNumber;
}

/** Renders its cards after the first frame, so that their stamps do not delay the calendar. */
export function DayWalkList({ dayWalks, today }: DayWalkListProps): ReactNode {
  const visibleDayWalks = useDeferredItems(dayWalks, 0);

  return visibleDayWalks.map((dayWalk) => (
    <DayWalkCard
      key={dayWalk.lastRecord.id}
      dayWalk={dayWalk}
      isToday={dayWalk.day === today}
    />
  ));
}
