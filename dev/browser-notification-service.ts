import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  ReminderKind,
} from '@/features/reminders/domain/notification-service';

/** Polling, unlike a timeout, follows a clock that a test sets. */
const POLL_INTERVAL_MS = 250;

const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; display: grid; gap: 2px;
  padding: 12px 16px; border: 0; border-radius: 18px; cursor: pointer;
  background: #3a3b41; color: #fff; box-shadow: 0 8px 32px #0005;
  font: 14px/1.35 system-ui, sans-serif; text-align: left;`;

function createBanner({ title, body }: LocalNotification): HTMLElement {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const banner = document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, body);
  return banner;
}

/** Shows a due notification as a banner on the page. */
export function createBrowserNotificationService(
  permission: NotificationPermission
): NotificationService {
  const tapListeners = new Set<(kind: ReminderKind) => void>();
  const pendingNotifications = new Set<LocalNotification>();
  let banner: HTMLElement | undefined;

  function deliverNotification(notification: LocalNotification): void {
    pendingNotifications.delete(notification);
    banner?.remove();
    banner = createBanner(notification);
    banner.addEventListener('click', () => {
      banner?.remove();
      tapListeners.forEach((listener) => listener(notification.kind));
    });
    document.body.append(banner);
  }

  setInterval(() => {
    [...pendingNotifications]
      .filter(({ triggerAtMs }) => triggerAtMs <= Date.now())
      .forEach(deliverNotification);
  }, POLL_INTERVAL_MS);

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    // Reloading without `?notifications=denied` grants the permission.
    openSystemSettings: async () => location.replace(location.pathname),

    async clearNotifications() {
      pendingNotifications.clear();
      banner?.remove();
    },

    async scheduleNotifications(notifications) {
      notifications.forEach((item) => pendingNotifications.add(item));
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
