import { screen } from 'expo-router/testing-library';

import { toDayNumber } from '@/core/time/japan-time';

import { addPauses } from '../../dev/samples/sample-pauses';
import { addPhotoIds } from '../../dev/samples/sample-photos';
import { buildScheduledWalk } from '../../dev/samples/scheduled-walk';
import {
  getButton,
  pressButton,
  pressButtons,
  queryButton,
  selectOption,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';
import { readStoredWalk, rejectNextWrite } from '../support/storage';

const detail = {
  path: '/challenges/yamanote',
  walks: [buildWalk({ legsDone: 3, status: 'paused' })],
};

describe('Challenge Detail', () => {
  it('groups legs by their date of arrival in Japan', async () => {
    await renderApp({
      ...detail,
      walks: [buildWalk({ legsDone: 2, startedAt: '2027-01-07T23:45+09:00' })],
    });

    expect(screen.getByText('Thu 7 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Fri 8 Jan')).toBeOnTheScreen();
  });

  it('includes a leg across midnight in the day of its arrival', async () => {
    await renderApp({
      path: `${detail.path}?day=${toDayNumber('2027-01-08T12:00+09:00')}`,
      walks: [buildWalk({ legsDone: 3, startedAt: '2027-01-07T23:45+09:00' })],
    });

    expect(screen.getByText('Kanda → Okachimachi')).toBeOnTheScreen();
  });

  it('shows Japan time in the America/Los_Angeles time zone', async () => {
    expect(new Date().getTimezoneOffset()).toBe(480);

    await renderApp({
      ...detail,
      walks: [buildWalk({ legsDone: 1, startedAt: '2027-01-10T07:50+09:00' })],
    });

    expect(screen.getByText('Sun 10 Jan')).toBeOnTheScreen();
    expect(getButton(/^Tokyo to Kanda/)).toHaveTextContent(/08:00$/);
  });

  it('highlights the row of the selected bar', async () => {
    await renderApp(detail);

    await selectOption('Leg 2, to Akihabara: 10 min, against 8 min at 5 km/h');

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
      /^Kanda to Akihabara/
    );
  });

  it('does not expand the chart when a row is pressed', async () => {
    await renderApp(detail);

    await pressButtons(/^Kanda to Akihabara/, 'Close');

    expect(queryButton('Next leg')).toBeNull();
  });

  it('steps to the next bar', async () => {
    await renderApp(detail);
    await selectOption(/^Leg 2/);

    await pressButton('Next leg');

    expect(screen.getByRole('radio', { name: /^Leg 3/ })).toBeChecked();
  });

  it('shows the empty state without legs', async () => {
    await renderApp({ ...detail, walks: [buildWalk()] });

    expect(screen.getByText(/^No legs yet/)).toBeOnTheScreen();
  });
});

describe('two legs with a 25 min break, and a third on the next day', () => {
  beforeEach(() =>
    renderApp({
      ...detail,
      walks: [
        buildScheduledWalk([
          '2027-01-07T18:00+09:00',
          '2027-01-07T18:35+09:00',
          '2027-01-08T09:00+09:00',
        ]),
      ],
    })
  );

  it.each([
    'Start: Thu 7 Jan 18:00',
    'Last arrival: Fri 8 Jan 09:10',
    'Total time: 55 min',
    'Breaks: 25 min',
  ])('has the row "%s"', (label) => {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('lists the break in the table, and not the overnight pause', () => {
    expect(screen.getByText(/^Break ·/)).toHaveTextContent('Break · 25 min');
  });

  it('formats durations with units', () => {
    expect(screen.getAllByText('10 min')).toHaveLength(3);
  });

  it('shows the column heads once', () => {
    expect(
      screen.getAllByText('Arrival', { includeHiddenElements: true })
    ).toHaveLength(1);
  });

  it('opens the share sheet without the menu', async () => {
    await pressButton('Share');

    expect(getButton('Share image')).toBeOnTheScreen();
  });

  it('has no second Share in the menu', async () => {
    await pressButton('More');

    expect(
      screen.getAllByText('Share', { includeHiddenElements: true })
    ).toHaveLength(1);
  });
});

describe('a challenge completed in one day without breaks', () => {
  it.each(['Finish: 11:58', 'Breaks: None'])(
    'has the row "%s"',
    async (label) => {
      await renderApp({
        ...detail,
        walks: [buildWalk({ legsTotal: 2, legsDone: 2 })],
      });

      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  );
});

describe('a leg’s photo', () => {
  it('is added from an earlier leg', async () => {
    await renderApp(detail);

    await pressButtons(/^Tokyo to Kanda/, 'Add a photo', 'Choose from library');

    expect(getButton('View the photo for Kanda')).toBeOnTheScreen();
  });

  it('opens in the viewer from its thumbnail', async () => {
    await renderApp({
      ...detail,
      walks: addPhotoIds(detail.walks, ['yamanote-1']),
      photoFiles: { 'photo-yamanote-1': Uint8Array.of(1) },
    });

    await pressButton('View the photo for Kanda');

    expect(getButton('Replace')).toBeOnTheScreen();
  });
});

it('labels the end of an abandoned challenge as its last arrival', async () => {
  await renderApp({
    ...detail,
    walks: [buildWalk({ legsDone: 2, status: 'abandoned' })],
  });

  expect(screen.getByLabelText(/^Last arrival: /)).toBeOnTheScreen();
});

it.each([
  ['2027-01-07', 'Last arrival: 18:10'],
  ['2027-01-08', 'Finish: 18:20'],
])(
  'ends %s of a completed two-day challenge with "%s"',
  async (date, expectedLabel) => {
    const walk = addPauses(
      buildWalk({
        legsTotal: 2,
        legsDone: 2,
        startedAt: '2027-01-07T18:00+09:00',
      }),
      (legIndex) => legIndex * 86_400
    );

    await renderApp({
      path: `${detail.path}?day=${toDayNumber(`${date}T12:00+09:00`)}`,
      walks: [walk],
    });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  }
);

it('navigates to Home from an abandoned challenge without legs', async () => {
  await renderApp({ ...detail, walks: [buildWalk({ status: 'abandoned' })] });

  await pressButton('Pick a line');

  expect(screen).toHavePathname('/');
});

describe('Delete challenge', () => {
  const deleteChallenge = () =>
    pressButtons('More', 'Delete challenge', 'Delete');

  it('removes its distance and walked marks from the line', async () => {
    const walks = [
      buildWalk({ legsDone: 1, status: 'abandoned' }),
      buildWalk({ id: 'four-km', startIndex: 25, legsDone: 3 }),
    ];
    await renderApp({ path: '/challenges/four-km', walks });
    expect(screen.getByLabelText('Distance: 4.0 km')).toBeOnTheScreen();

    await deleteChallenge();
    await pressButton(/^Yamanote Line/);

    expect(screen.getByLabelText('Distance: 1.3 km')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/, Walked/)).toHaveLength(2);
  });

  it.each([
    [3, /^Yamanote Line: 3 legs and 3.0 km will be removed/],
    [0, /^It has no legs/],
  ])(
    'states the effect of deleting %i legs',
    async (legsDone, expectedMessage) => {
      await renderApp({ ...detail, walks: [buildWalk({ legsDone })] });

      await pressButtons('More', 'Delete challenge');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    }
  );

  it('returns to Home when the active challenge was opened from its walk', async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 1 })] });
    await pressButtons('More', 'View legs');

    await deleteChallenge();

    expect(screen).toHavePathname('/');
    expect(queryButton('Resume')).toBeNull();
  });

  it('shows an error and keeps the challenge when the write is rejected', async () => {
    await renderApp(detail);
    rejectNextWrite();

    await deleteChallenge();

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect((await readStoredWalk()).records).toHaveLength(3);
  });
});
