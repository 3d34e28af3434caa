import { buildHistory } from '../../dev/samples/sample-history';
import { buildPacedWalk } from '../../dev/samples/sample-records';

/** Builds one Yamanote leg on each of `dates`. */
function buildDailyHistory(...dates) {
  return buildHistory(
    dates.map((date, index) =>
      buildPacedWalk({
        id: date,
        startIndex: index,
        legsTotal: 1,
        legsDone: 1,
        startedAt: `${date}T08:00+09:00`,
      })
    )
  );
}

const history = buildDailyHistory('2027-01-04', '2027-01-05', '2027-01-09');

export const SCENES = {
  'goal-in-progress': { history, settings: { weeklyGoalDays: 4 } },
  'goal-met': { history, settings: { weeklyGoalDays: 3 } },
  'goal-no-walk-today': {
    history: buildDailyHistory('2027-01-05'),
    settings: { weeklyGoalDays: 3 },
  },
  'goal-empty-week': { history: buildDailyHistory('2026-12-28') },
  'goal-sheet': {
    history,
    settings: { weeklyGoalDays: 4 },
    presses: [/^(3 of 4 days|今週3日)/],
  },
};
