import { createStore, type StoreApi } from 'zustand';

import type { AppResult } from '@/core/errors/app-error';
import { logError } from '@/core/errors/log-error';
import { toAppResult } from '@/core/errors/to-app-result';
import { createStoreContext } from '@/core/state/store-context';
import { createTaskQueue } from '@/core/state/task-queue';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../domain/notification-service';

/** `requestPermission` and `replaceSchedule` run one at a time, in call order. */
export interface ReminderStore {
  /** `null` until it is first read, and while the system prompt is open. */
  readonly permission: NotificationPermission | null;
  /** Counts the completed requests, each of which may have granted `permission`. */
  readonly requestCount: number;
  readonly requestPermission: (channelName: string) => Promise<AppResult<void>>;
  /** Also refreshes `permission`. It only logs a failure. */
  readonly replaceSchedule: (
    notifications: readonly LocalNotification[],
    channelName: string
  ) => Promise<void>;
  readonly openSystemSettings: () => Promise<AppResult<void>>;
  readonly subscribeToTaps: NotificationService['subscribeToTaps'];
}

export function createReminderStore(
  service: NotificationService
): StoreApi<ReminderStore> {
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => ({
    permission: null,
    requestCount: 0,

    requestPermission: (channelName) =>
      enqueueTask(async () => {
        set({ permission: null });
        return toAppResult(
          service.requestPermission(channelName),
          'notification_permission_failed',
          'requestPermission'
        ).map((permission) =>
          set({ permission, requestCount: get().requestCount + 1 })
        );
      }),

    replaceSchedule: (notifications, channelName) =>
      enqueueTask(async () => {
        await service.clearNotifications();
        const permission = await service.getPermission();
        set({ permission });
        if (permission === 'granted' && notifications.length > 0) {
          await service.scheduleNotifications(notifications, channelName);
        }
      }).catch(logError),

    openSystemSettings: async () =>
      toAppResult(
        service.openSystemSettings(),
        'phone_settings_unavailable',
        'openSystemSettings'
      ),

    subscribeToTaps: (listener) => service.subscribeToTaps(listener),
  }));
}

export const [ReminderStoreContext, useReminderStore] =
  createStoreContext<ReminderStore>();
