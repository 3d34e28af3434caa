export const en = {
  title: 'Reminders',
  permissionMissing:
    'Reminders can’t reach you until you allow notifications for Hitoeki.',
  permissionAction: {
    denied: 'Open phone settings',
    undetermined: 'Allow notifications',
  },
  timer: {
    label: 'Timer reminder',
    hint: 'If you leave it running',
    notificationTitle: 'Is the timer still running?',
    notificationBody:
      '{{from.nameEn}} to {{to.nameEn}} is taking longer than expected. Tap to fix the timer.',
  },
  offer: {
    title: 'A reminder next time?',
    message:
      'Hitoeki can notify you when the timer runs much longer than the leg should take. You can change this in Settings.',
    accept: 'Remind me',
    decline: 'No thanks',
  },
  walk: {
    label: 'Walk reminder',
    off: 'Off',
    summary: '{{days}} at {{time}}',
    everyDay: 'Every day',
    mondayToFriday: 'Weekdays',
    daySeparator: ', ',
    explanation:
      'A nudge with your next leg, on the days you choose. It stays quiet if you have already walked that day.',
    days: 'Days',
    time: 'Time in Japan',
    turnOn: 'Turn on reminder',
    turnOff: 'Turn off reminder',
    notificationTitle: 'One station today?',
    notificationBody: 'Next up: {{from.nameEn}} to {{to.nameEn}}, {{km}} km.',
    noChallengeBody: 'Find a walk that fits the time you have.',
  },
  weekdays: {
    monday: { short: 'Mon', full: 'Monday' },
    tuesday: { short: 'Tue', full: 'Tuesday' },
    wednesday: { short: 'Wed', full: 'Wednesday' },
    thursday: { short: 'Thu', full: 'Thursday' },
    friday: { short: 'Fri', full: 'Friday' },
    saturday: { short: 'Sat', full: 'Saturday' },
    sunday: { short: 'Sun', full: 'Sunday' },
  },
};

export const ja: typeof en = {
  title: 'リマインダー',
  permissionMissing: 'リマインダーを受け取るには\n通知の許可が必要です。',
  permissionAction: {
    denied: '端末の設定を開く',
    undetermined: '通知を許可する',
  },
  timer: {
    label: '止め忘れの通知',
    hint: 'タイマーが長引いたとき',
    notificationTitle: 'タイマーを止め忘れていませんか？',
    notificationBody:
      '{{from.nameJa}}から{{to.nameJa}}まで、目安より時間がかかっています。タップしてタイマーを修正できます。',
  },
  offer: {
    title: '次から通知しますか？',
    message:
      'タイマーが区間の目安を\n大きく超えたら通知します。\n設定からいつでも変更できます。',
    accept: '通知を受け取る',
    decline: '今はしない',
  },
  walk: {
    label: '歩く日の通知',
    off: 'オフ',
    summary: '{{days}} {{time}}',
    everyDay: '毎日',
    mondayToFriday: '月〜金',
    daySeparator: '・',
    explanation:
      '選んだ曜日に、次の区間を通知します。\nすでに歩いた日には届きません。',
    days: '曜日',
    time: '時刻（日本時間）',
    turnOn: '通知をオンにする',
    turnOff: '通知をオフにする',
    notificationTitle: '今日、ひと駅歩きませんか？',
    notificationBody:
      '次は{{from.nameJa}}から{{to.nameJa}}まで、{{km}} kmです。',
    noChallengeBody: '空いた時間に合うコースを探してみましょう。',
  },
  weekdays: {
    monday: { short: '月', full: '月曜日' },
    tuesday: { short: '火', full: '火曜日' },
    wednesday: { short: '水', full: '水曜日' },
    thursday: { short: '木', full: '木曜日' },
    friday: { short: '金', full: '金曜日' },
    saturday: { short: '土', full: '土曜日' },
    sunday: { short: '日', full: '日曜日' },
  },
};
