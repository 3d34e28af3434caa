export const REMINDER_KINDS = ['timer', 'walk'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  readonly kind: ReminderKind;
  readonly triggerAtMs: number;
  readonly title: string;
  readonly body: string;
}

/** Schedules local notifications. Android's settings show `channelName`. */
export interface NotificationService {
  /** Never shows a prompt. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Cancels the pending notifications and dismisses the delivered ones. */
  clearNotifications(): Promise<void>;
  scheduleNotifications(
    notifications: readonly LocalNotification[],
    channelName: string
  ): Promise<void>;
  /**
   * Reports each tap once, including the one that launched the app.
   * @returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (kind: ReminderKind) => void): () => void;
}
