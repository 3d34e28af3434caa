import { getLine, LINES } from '@/features/rail/domain/line';
import { getFullRoute } from '@/features/rail/domain/route';

import { buildSection } from '../../../../../tests/support/build-section';
import { buildWalk } from '../../../../../tests/support/builders';
import { HOUR_SEC } from '../../../../../tests/support/clock';
import { suggestRoutes } from './suggest-routes';

const QUERY = {
  availableSec: HOUR_SEC,
  startStationId: null,
  isEntitled: true,
};

const almostCompleteGinza = buildSection({ lineId: 'ginza', legsTotal: 16 });
const tozaiWithGap = [
  buildSection({ lineId: 'tozai', legsTotal: 5 }),
  buildSection({ lineId: 'tozai', startIndex: 8, legsTotal: 2 }),
];

const listLineIds = (suggestions) =>
  suggestions.map(({ route }) => route.lineId);
const listReasons = (suggestions) => suggestions.map(({ reason }) => reason);

describe('an empty history', () => {
  it.each([0.5, 1, 2])(
    'fills at least 80%% of %d hours three times',
    (hours) => {
      const suggestions = suggestRoutes([], {
        ...QUERY,
        availableSec: hours * HOUR_SEC,
      });

      expect(
        suggestions.filter(({ timeRatio }) => timeRatio >= 0.8)
      ).toHaveLength(3);
    }
  );

  it('yields whole lines for 4 hours', () => {
    const suggestions = suggestRoutes([], {
      ...QUERY,
      availableSec: 4 * HOUR_SEC,
    });

    expect(listLineIds(suggestions)).toEqual([
      'ginza',
      'hanzomon',
      'fukutoshin',
    ]);
  });

  it('yields three lines', () => {
    expect(new Set(listLineIds(suggestRoutes([], QUERY))).size).toBe(3);
  });

  it('yields three reasons', () => {
    expect(listReasons(suggestRoutes([], QUERY))).toEqual([
      'mostStamps',
      'unstartedLine',
      'mostStampsOnLine',
    ]);
  });
});

describe('ranking', () => {
  it('orders a line’s finish, a gap and new stamps', () => {
    const suggestions = suggestRoutes(
      [...tozaiWithGap, almostCompleteGinza],
      QUERY
    );

    expect(listReasons(suggestions)).toEqual([
      'finishesLine',
      'closesGap',
      'mostStamps',
    ]);
  });

  it('spans a gap from one walked station to the other', () => {
    const [first] = suggestRoutes(tozaiWithGap, QUERY);

    expect(first.stationIds).toEqual([
      'iidabashi',
      'kudanshita',
      'takebashi',
      'otemachi',
    ]);
  });

  it('finds the gap across a loop’s first station', () => {
    const walks = [
      buildSection({ startIndex: 1, legsTotal: 2 }),
      buildSection({ startIndex: 26, legsTotal: 2 }),
    ];

    const [first] = suggestRoutes(walks, QUERY);

    expect(first).toMatchObject({
      reason: 'closesGap',
      newStationIds: ['tokyo', 'yurakucho'],
    });
  });

  it('continues from the last arrival', () => {
    const [first] = suggestRoutes(
      [buildSection({ lineId: 'tozai', legsTotal: 6 })],
      QUERY
    );

    expect(first).toMatchObject({
      reason: 'continuesLastWalk',
      route: { lineId: 'tozai', startIndex: 6 },
    });
  });

  it('does not prioritize a short route from the last arrival', () => {
    // Two legs remain between the last arrival and the terminus.
    const walk = buildSection({ lineId: 'ginza', startIndex: 8, legsTotal: 8 });

    const suggestions = suggestRoutes([walk], QUERY);

    expect(listReasons(suggestions)).not.toContain('continuesLastWalk');
  });

  it('does not prioritize a route from the last arrival that mostly repeats legs', () => {
    // The walk ended at the terminus, so the only route from there goes back.
    const walk = buildSection({
      lineId: 'ginza',
      startIndex: 3,
      legsTotal: 15,
    });

    const [first] = suggestRoutes([walk], {
      ...QUERY,
      availableSec: 2.6 * HOUR_SEC,
      startStationId: 'asakusa',
    });

    expect(first).toMatchObject({
      reason: 'mostStamps',
      newStationIds: ['gaiemmae', 'omote-sando'],
    });
  });

  it('does not prioritize a route to a gap that mostly repeats legs', () => {
    const walks = [
      buildSection({ lineId: 'tozai', legsTotal: 5 }),
      buildSection({ lineId: 'tozai', startIndex: 7, legsTotal: 8 }),
    ];

    const [first] = suggestRoutes(walks, {
      ...QUERY,
      availableSec: 2 * HOUR_SEC,
      startStationId: 'ochiai',
    }).filter(({ route }) => route.direction === 'forward');

    expect(first.closesGap).toBe(true);
    expect(first.reason).not.toBe('closesGap');
  });

  it('follows two short routes with one that uses the time', () => {
    const almostComplete = ['ginza', 'hanzomon', 'namboku'].map((lineId) => {
      const route = getFullRoute(getLine(lineId), 'forward');
      return buildSection({ ...route, legsTotal: route.legsTotal - 1 });
    });

    const suggestions = suggestRoutes(almostComplete, {
      ...QUERY,
      availableSec: 4 * HOUR_SEC,
    });

    expect(suggestions.map(({ timeRatio }) => timeRatio >= 0.5)).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('ranks the oldest walk first when every station is walked', () => {
    const walks = LINES.map((line) =>
      buildSection(getFullRoute(line, 'forward'), {
        ageDays: line.id === 'chiyoda' ? 90 : 10,
      })
    );

    const [first] = suggestRoutes(walks, QUERY);

    expect(first).toMatchObject({
      reason: 'revisit',
      route: { lineId: 'chiyoda' },
    });
  });
});

describe('an open challenge', () => {
  it('is resumed no further than its end station', () => {
    const walk = buildWalk({ legsTotal: 4, legsDone: 2, status: 'paused' });

    const [first] = suggestRoutes([walk], QUERY);

    expect(first).toMatchObject({
      challengeId: 'yamanote',
      route: { startIndex: 2, legsTotal: 2 },
    });
  });

  it('is preferred to the same section in the other direction', () => {
    const walk = buildWalk({
      lineId: 'ginza',
      direction: 'reverse',
      startIndex: 18,
      legsDone: 16,
      status: 'paused',
    });

    const [first] = suggestRoutes([walk], QUERY);

    expect(first).toMatchObject({
      reason: 'finishesLine',
      challengeId: 'ginza',
    });
  });
});

it('estimates the duration at the measured pace', () => {
  const walk = buildSection(
    { lineId: 'ginza', legsTotal: 17 },
    { secPerKm: 1000 }
  );

  const [first] = suggestRoutes([walk], QUERY);

  expect(first).toMatchObject({ distanceKm: 0.8, durationSec: 800 });
});

it('measures the pace over the latest 50 challenges only', () => {
  const route = { lineId: 'ginza', legsTotal: 17 };
  const oldWalk = buildSection(route, { ageDays: 400, secPerKm: 1500 });
  const latestWalks = Array.from({ length: 50 }, (_, index) =>
    buildSection(route, { ageDays: index + 1, secPerKm: 1000 })
  );

  const [first] = suggestRoutes([...latestWalks, oldWalk], QUERY);

  expect(first).toMatchObject({ distanceKm: 0.8, durationSec: 800 });
});

it('puts two Yamanote routes before one locked route without an entitlement', () => {
  const suggestions = suggestRoutes([almostCompleteGinza], {
    ...QUERY,
    isEntitled: false,
  });

  expect(listLineIds(suggestions)).toEqual(['yamanote', 'yamanote', 'ginza']);
});

it('omits a locked route that runs parallel to a free one', () => {
  const suggestions = suggestRoutes([], {
    ...QUERY,
    startStationId: 'uguisudani',
    isEntitled: false,
  });

  expect(listLineIds(suggestions)).toEqual(['yamanote', 'yamanote']);
});

it('returns the shortest longer leg when no unwalked station fits', () => {
  const suggestions = suggestRoutes([], {
    ...QUERY,
    availableSec: 1800,
    startStationId: 'kawasaki',
  });

  expect(suggestions).toMatchObject([
    { reason: 'longer', stationIds: ['kawasaki', 'tsurumi'] },
  ]);
});
