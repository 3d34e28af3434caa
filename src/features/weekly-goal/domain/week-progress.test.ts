import { toDayNumber } from '@/core/time/japan-time';

import { buildSection } from '../../../../tests/support/build-section';
import { START_TIME } from '../../../../tests/support/clock';
import { calculateWeekProgress, isGoalArrival } from './week-progress';

const thursdayWalk = buildSection({ legsTotal: 1 });

function isLastArrivalAcknowledged(todayWalk, goalDays) {
  const walks = [thursdayWalk, todayWalk];
  const progress = calculateWeekProgress(
    walks,
    toDayNumber(START_TIME),
    goalDays
  );
  return isGoalArrival(walks, progress, todayWalk.records.at(-1));
}

it.each([
  [true, 1],
  [true, 2],
  [false, 3],
  [false, null],
])(
  'sets isGoalMet to %s for two walked days with goalDays %s',
  (expected, goalDays) => {
    const walks = [
      thursdayWalk,
      buildSection({ legsTotal: 1 }, { ageDays: 0 }),
    ];

    const progress = calculateWeekProgress(
      walks,
      toDayNumber(START_TIME),
      goalDays
    );

    expect(progress.isGoalMet).toBe(expected);
  }
);

describe('isGoalArrival on the second walked day', () => {
  it.each([
    [true, 2],
    [false, 1],
    [false, 3],
    [false, null],
  ])('is %s for the first arrival with goalDays %s', (expected, goalDays) => {
    const walk = buildSection({ legsTotal: 1 }, { ageDays: 0 });

    expect(isLastArrivalAcknowledged(walk, goalDays)).toBe(expected);
  });

  it('is false for the second arrival', () => {
    const walk = buildSection({ legsTotal: 2 }, { ageDays: 0 });

    expect(isLastArrivalAcknowledged(walk, 2)).toBe(false);
  });

  it('is true for a first arrival that saved two legs', () => {
    const { challenge, records } = buildSection(
      { legsTotal: 2 },
      { ageDays: 0 }
    );
    const walk = { challenge: { ...challenge, undoableLegCount: 2 }, records };

    expect(isLastArrivalAcknowledged(walk, 2)).toBe(true);
  });
});
