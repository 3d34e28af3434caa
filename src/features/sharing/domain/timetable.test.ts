import { addPauses } from '../../../../dev/samples/sample-pauses';
import { buildWalk } from '../../../../tests/support/builders';
import { buildTimetable, splitIntoColumns } from './timetable';

function listRowKinds(startedAt, pauseSec) {
  const { records } = addPauses(
    buildWalk({ legsDone: 2, startedAt }),
    (legIndex) => legIndex * pauseSec
  );
  return buildTimetable(records)
    .flat()
    .map(({ kind }) => kind)
    .join(' ');
}

describe('buildTimetable', () => {
  it('omits a break below one minute', () => {
    expect(listRowKinds('2027-01-02T09:00+09:00', 59)).toBe(
      'departure arrival arrival'
    );
  });

  it('lists a break of exactly one minute', () => {
    expect(listRowKinds('2027-01-02T09:00+09:00', 60)).toBe(
      'departure arrival break arrival'
    );
  });

  it('adds a date and a departure after an overnight pause', () => {
    expect(listRowKinds('2027-01-02T09:00+09:00', 86_400)).toBe(
      'date departure arrival date departure arrival'
    );
  });

  it('adds only a date when a leg crosses midnight', () => {
    expect(listRowKinds('2027-01-02T23:45+09:00', 0)).toBe(
      'date departure arrival date arrival'
    );
  });
});

describe('splitIntoColumns', () => {
  it.each([
    [1, [2]],
    [30, [16, 15]],
    [46, [24, 23]],
  ])(
    'splits %i legs into columns of %j rows',
    (legsDone, expectedRowCounts) => {
      const { records } = buildWalk({
        lineId: 'keihin-tohoku',
        legsDone,
        startedAt: '2027-01-02T07:00+09:00',
      });

      const columns = splitIntoColumns(buildTimetable(records));

      expect(columns.map((rows) => rows.length)).toEqual(expectedRowCounts);
    }
  );
});
