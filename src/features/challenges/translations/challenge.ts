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
  nextOnLine: '{{line}} · next',
  startOnLine: '{{line}} · start',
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
    completed: '完歩',
    abandoned: 'リタイア',
  },
  timerRunning: '計測中',
  resume: '再開',
  unlock: 'ロック解除',
  locked: 'ロック中',
  nextOnLine: '{{line}}・次の駅',
  startOnLine: '{{line}}・出発駅',
  openWalk: '{{line}}・{{station}}へのチャレンジを開く',
  switchTitle: 'チャレンジの切り替え',
  switchMessage:
    '{{line}}のチャレンジは一時停止して残ります。路線の画面や履歴から、いつでも再開できます。',
  switchConfirm: '一時停止して切り替える',
};
