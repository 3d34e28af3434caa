import { act, fireEvent, screen } from 'expo-router/testing-library';

import { formatJapanDateTime } from '@/core/time/japan-time';

import { advanceTime, waitForTapGuard } from './actions';

/** Runs the pending reconciliation, and returns the scheduled notifications. */
export async function readSchedule(services) {
  await advanceTime(1);
  return services.notifications.scheduled;
}

/** Returns each trigger in Japan time, such as `2027-01-09 18:00:00`. */
export async function readTriggerTimes(services) {
  const notifications = await readSchedule(services);
  return notifications.map(({ triggerAtMs }) =>
    formatJapanDateTime(triggerAtMs)
  );
}

export async function setTimerReminder(isEnabled) {
  await waitForTapGuard();
  fireEvent(
    screen.getByRole('switch', { name: 'Timer reminder' }),
    'valueChange',
    isEnabled
  );
  await advanceTime(0);
}

export async function tapReminder(services, kind) {
  await act(async () => services.notifications.emitTap(kind));
  await advanceTime(0);
}
