import { useState } from 'react';

import { estimateDurationSec } from '@/features/challenges/domain/pace';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';

import { suggestElapsedSec, type TimesEdit } from '../../domain/edit-times';

type MovingTime = Pick<TimesEdit, 'elapsedSec' | 'timeSource'>;

interface TimesDraft {
  readonly edit: TimesEdit;
  readonly isChanged: boolean;
  /** Changes when the estimate replaces a typed moving time. */
  readonly durationKey: number;
  readonly setArrivalMs: (arrivalMs: number) => void;
  readonly enterElapsedSec: (elapsedSec: number) => void;
  readonly applyEstimate: () => void;
}

/** The form's values. The moving time follows the arrival until the walker sets it. */
export function useTimesDraft(record: SegmentRecord): TimesDraft {
  const savedArrivalMs = Date.parse(record.arrivedAt);
  const [arrivalMs, setArrivalMs] = useState(savedArrivalMs);
  const [movingTime, setMovingTime] = useState<MovingTime | null>(null);
  const [durationKey, setDurationKey] = useState(0);

  return {
    edit: {
      arrivalMs,
      elapsedSec:
        movingTime?.elapsedSec ?? suggestElapsedSec(record, arrivalMs),
      timeSource: movingTime?.timeSource ?? record.timeSource,
    },
    isChanged: arrivalMs !== savedArrivalMs || movingTime !== null,
    durationKey,
    setArrivalMs,
    enterElapsedSec: (elapsedSec) =>
      setMovingTime({ elapsedSec, timeSource: 'walker' }),
    applyEstimate() {
      setMovingTime({
        elapsedSec: estimateDurationSec(record.distanceKm),
        timeSource: 'estimate',
      });
      setDurationKey(durationKey + 1);
    },
  };
}
