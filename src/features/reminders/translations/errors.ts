import type { ReminderErrorCode } from '../domain/error-codes';

export const en = {
  notification_permission_failed:
    'Couldn’t ask to send notifications. Try again.',
  phone_settings_unavailable:
    'Couldn’t open your phone’s settings. Open them yourself and allow notifications for Hitoeki.',
  reminder_weekdays_empty: 'Choose at least one day.',
} satisfies Record<ReminderErrorCode, string>;

export const ja: typeof en = {
  notification_permission_failed:
    '通知の許可を確認できませんでした。もう一度お試しください。',
  phone_settings_unavailable:
    '端末の設定を開けませんでした。設定アプリから、ひと駅の通知を許可してください。',
  reminder_weekdays_empty: '曜日を1つ以上選んでください。',
};
