import { calculateBreakSec, summarizeTiming } from './walk-timing';

/** Times are `<day>T<time>` in January 2027, in Japan. */
function buildLeg(startedAt, arrivedAt, elapsedSec = 600) {
  return {
    startedAt: `2027-01-${startedAt}+09:00`,
    arrivedAt: `2027-01-${arrivedAt}+09:00`,
    elapsedSec,
  };
}

const noonLeg = buildLeg('09T11:50', '09T12:00');

describe('calculateBreakSec', () => {
  it.each([
    ['no pause', buildLeg('09T12:00', '09T12:10'), 0],
    ['a lunch pause at the station', buildLeg('09T12:50', '09T13:00'), 3000],
    ['a lunch pause during the leg', buildLeg('09T12:00', '09T13:00'), 3000],
    ['a long daytime pause', buildLeg('09T18:00', '09T18:10'), 21_600],
    ['an overnight pause at the station', buildLeg('10T09:00', '10T09:10'), 0],
    ['an overnight pause during the leg', buildLeg('09T12:00', '10T09:05'), 0],
    [
      'a pause after an overnight pause',
      buildLeg('10T09:00', '10T09:30'),
      1200,
    ],
    ['a clock set back during the leg', buildLeg('09T12:00', '09T11:10'), 0],
    ['a pause after a clock set back', buildLeg('09T11:00', '09T11:15'), 300],
    ['a rounded moving time', buildLeg('09T12:00', '09T12:10:00.900'), 0],
  ])('handles %s', (_, record, expectedSec) => {
    expect(calculateBreakSec(record, noonLeg)).toBe(expectedSec);
  });

  it('counts a short pause across midnight', () => {
    const previous = buildLeg('09T23:40', '09T23:50');

    expect(calculateBreakSec(buildLeg('10T00:10', '10T00:20'), previous)).toBe(
      1200
    );
  });

  it('excludes an overnight pause that starts after midnight', () => {
    const previous = buildLeg('10T00:20', '10T00:30');

    expect(calculateBreakSec(buildLeg('10T09:00', '10T09:10'), previous)).toBe(
      0
    );
  });
});

describe('summarizeTiming', () => {
  it('adds the breaks to the moving time', () => {
    expect(
      summarizeTiming([noonLeg, buildLeg('09T12:50', '09T13:00')])
    ).toEqual({
      startMs: Date.parse('2027-01-09T11:50+09:00'),
      finishMs: Date.parse('2027-01-09T13:00+09:00'),
      breakSec: 3000,
      totalSec: 4200,
    });
  });

  it('excludes an overnight pause from the total', () => {
    const records = [noonLeg, buildLeg('10T09:00', '10T09:10')];

    expect(summarizeTiming(records).totalSec).toBe(1200);
  });

  it('starts a leg that was paused overnight on its arrival date', () => {
    const records = [buildLeg('09T12:00', '10T09:10')];

    expect(summarizeTiming(records).startMs).toBe(
      Date.parse('2027-01-10T09:00+09:00')
    );
  });

  it('keeps the moving time as the total if the clock was set back', () => {
    const records = [noonLeg, buildLeg('09T12:00', '09T11:10')];

    expect(summarizeTiming(records).totalSec).toBe(1200);
  });
});
