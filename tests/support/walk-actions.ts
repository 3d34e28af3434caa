import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, suspendApp, waitForTapGuard } from './actions';
import { readStoredWalk } from './storage';

/** The accessible name of Active Walk's timer, which opens Fix the timer. */
export const TIMER = /^Leg time/;

/** Sets the clock to a Japan time, such as `2027-01-09T19:02`, while in the background. */
export async function suspendUntil(dateTime) {
  await suspendApp((Date.parse(`${dateTime}+09:00`) - Date.now()) / 1000);
}

export async function readLegSeconds() {
  const { records } = await readStoredWalk();
  return records.map((record) => record.elapsedSec);
}

export async function enableOneStation() {
  await waitForTapGuard();
  fireEvent(
    screen.getByRole('switch', { name: 'One station at a time' }),
    'valueChange',
    true
  );
  await advanceTime(0);
}
