export const en = {
  status: {
    ready: 'Ready',
    walking: 'Walking',
    paused: 'Paused',
    completed: 'Completed',
    abandoned: 'Abandoned',
  },
  timerRunning: 'Timer running',
  resume: 'Resume',
  unlock: 'Unlock',
  locked: 'Locked',
  backToWalk: 'Back to walk',
  fromStation: 'From {{station}} to',
  progress_one: '{{legsDone}} of {{count}} leg',
  progress_other: '{{legsDone}} of {{count}} legs',
  oneStation: 'One station at a time',
  oneStationHint: 'The timer stops at each arrival',
  openWalk: 'Open the {{line}} walk to {{station}}',
  switchTitle: 'Switch challenges?',
  switchMessage:
    'Your {{line}} challenge will stay paused where it is. You can resume it from its line or from History.',
  switchConfirm: 'Pause it and switch',
};

export const ja: typeof en = {
  status: {
    ready: '出発前',
    walking: '歩行中',
    paused: '一時停止中',
    completed: '達成',
    abandoned: 'リタイア',
  },
  timerRunning: '計測中',
  resume: '再開',
  unlock: 'ロック解除',
  locked: 'ロック中',
  backToWalk: '計測に戻る',
  fromStation: '{{station}}から、次は',
  progress_one: '全{{count}}区間中{{legsDone}}区間',
  progress_other: '全{{count}}区間中{{legsDone}}区間',
  oneStation: 'ひと駅ずつ歩く',
  oneStationHint: '到着するたびにタイマーを止めます',
  openWalk: '{{line}}・{{station}}へのチャレンジを開く',
  switchTitle: 'チャレンジの切り替え',
  switchMessage:
    '{{line}}のチャレンジは一時停止します。記録は残ります。路線の画面や履歴から、いつでも再開できます。',
  switchConfirm: '一時停止して切り替える',
};
