export type ReminderErrorCode =
  | 'notification_permission_failed'
  | 'phone_settings_unavailable'
  | 'reminder_weekdays_empty';

declare module '@/core/errors/app-error' {
  interface ErrorCodesByFeature {
    reminders: ReminderErrorCode;
  }
}
