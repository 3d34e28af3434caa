import { screen } from 'expo-router/testing-library';

import {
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

  it('shows Japan time on a phone set to Los Angeles', async () => {
    expect(new Date().getTimezoneOffset()).toBe(480);

    await renderApp({
      ...detail,
      walks: [buildWalk({ legsDone: 1, startedAt: '2027-01-10T07:50+09:00' })],
    });

    expect(screen.getByText('Sun 10 Jan')).toBeOnTheScreen();
    expect(screen.getByText('08:00')).toBeOnTheScreen();
  });

  it('highlights the row of the selected bar', async () => {
    await renderApp(detail);

    await selectOption('Leg 2, to Akihabara: 10 min, against 8 min at 5 km/h');

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
      /^Kanda to Akihabara/
    );
  });

  it('steps to the next bar', async () => {
    await renderApp(detail);
    await selectOption(/^Leg 2/);

    await pressButton('Next leg');

    expect(screen.getByRole('radio', { name: /^Leg 3/ })).toBeChecked();
  });

  it('says when there are no legs', async () => {
    await renderApp({ ...detail, walks: [buildWalk()] });

    expect(screen.getByText(/^No legs yet/)).toBeOnTheScreen();
  });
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
