import { LINES } from '@/features/rail/domain/line';
import { createRouteToEnd } from '@/features/rail/domain/route';

import { applyCommands } from '../../../../../tests/support/builders';
import { sumRecords } from '../totals';
import { createEmptyHistory } from '../walk-history';
import { recordArrival } from './arrival-commands';
import { startChallenge } from './challenge-commands';
import { startFirstLeg } from './timer-commands';

function walkRoute(route) {
  let history = applyCommands(createEmptyHistory(), [0, startChallenge(route)]);
  history = applyCommands(history, [
    0,
    startFirstLeg(history.activeChallengeId),
  ]);
  while (history.activeChallengeId !== null) {
    const { challenge } = history.walks[0];
    history = applyCommands(history, [
      (challenge.legsDone + 1) * 600,
      recordArrival(challenge),
    ]);
  }
  const { records } = history.walks[0];
  return {
    arrivals: records.map((record) => record.toStationId),
    km: sumRecords(records).km,
  };
}

/** Derives the outcome by slicing the dataset, without the app's index arithmetic. */
function getExpectedOutcome(
  { stationIds, segmentKm, isLoop },
  direction,
  startIndex
) {
  const after = stationIds.slice(startIndex + 1);
  const before = stationIds.slice(0, startIndex);
  const isForward = direction === 'forward';
  const sumValues = (values) =>
    expect.closeTo(values.reduce((sum, km) => sum + km, 0));

  if (isLoop) {
    const others = [...after, ...before];
    return {
      arrivals: [
        ...(isForward ? others : others.reverse()),
        stationIds[startIndex],
      ],
      km: sumValues(segmentKm),
    };
  }
  return isForward
    ? { arrivals: after, km: sumValues(segmentKm.slice(startIndex)) }
    : {
        arrivals: before.reverse(),
        km: sumValues(segmentKm.slice(0, startIndex)),
      };
}

describe.each(LINES)('$id', (line) => {
  it.each(['forward', 'reverse'])(
    'is walked %s from every start station',
    (direction) => {
      const terminusIndex =
        direction === 'forward' ? line.stationIds.length - 1 : 0;
      const startIndices = [...line.stationIds.keys()].filter(
        (index) => line.isLoop || index !== terminusIndex
      );

      const outcomes = startIndices.map((startIndex) =>
        walkRoute(createRouteToEnd({ lineId: line.id, direction, startIndex }))
      );

      expect(outcomes).toEqual(
        startIndices.map((startIndex) =>
          getExpectedOutcome(line, direction, startIndex)
        )
      );
    }
  );
});
