import type { TFunction } from 'i18next';

import { formatKm } from '@/core/format/numbers';

import type { LocalNotification } from '../domain/notification-service';
import type { Reminder } from '../domain/plan-notifications';

export function buildNotification(
  { kind, triggerAtMs, leg }: Reminder,
  t: TFunction
): LocalNotification {
  const body = leg
    ? t(`reminders.${kind}.notificationBody`, {
        from: leg.from.station,
        to: leg.to.station,
        km: formatKm(leg.distanceKm),
      })
    : t('reminders.walk.noChallengeBody');
  const title = t(`reminders.${kind}.notificationTitle`);
  return { kind, triggerAtMs, title, body };
}
