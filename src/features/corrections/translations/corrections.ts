export const en = {
  marks: {
    estimate: 'Estimate',
    check: 'Check this time',
  },
  hours: 'Hours',
  minutes: 'Minutes',
  movingTime: 'Moving time',
  started: 'Started',
  arrived: 'Arrived',
  arrivalDate: 'Arrival date',
  arrivalTime: 'Arrival time',

  fixTimer: 'Fix the timer',
  whatHappened: 'What happened?',
  stillWalking: 'Still walking?',
  timerSummary:
    'The timer shows {{duration}}. {{from}} to {{to}} takes about {{minutes}}\u00a0min.',
  answers: {
    leaving: 'I’m leaving {{station}} now',
    stopped: 'I stopped at {{station}}',
    break: 'I took a break',
    arrived: 'I already arrived',
  },
  answerHints: {
    leaving: 'Restart the timer from 0:00',
    stopped: 'Reset the timer and pause',
    break: 'Set how long you have walked',
    arrived: 'Choose the station and the time',
  },
  keep: 'Keep',
  keepDuration: 'Keep {{duration}}',
  pauseFromNow: 'Pause from now',
  howLongWalked: 'Time walked so far',
  breakMessage:
    'Leave out your breaks.\nThe whole leg takes about {{minutes}}\u00a0min.',
  setTimer: 'Set the timer',
  whereArrived: 'Where did you get to?',
  now: 'Now',
  recordLegs: 'Record {{legs}} to {{station}}',

  editTimes: 'Edit times',
  speed: '{{speed}} km/h',
  useEstimate: 'Use the estimate',
  confirmTime: '{{duration}} is right',
  legChanges: '{{leg}} changes too',
  startChanges: 'The start changes too',
  timerChanges: 'The timer changes too',

  pastWalkTitle: 'Add a past walk',
  date: 'Date',
  startTime: 'Start time',
  optional: 'Optional',
  pastWalkNote:
    'Only the date is needed. Each leg gets its share of the moving time, marked as an estimate.',
  addPastWalk: 'Add this walk',

  removeArrival: 'Remove the last arrival',
  removeTitle: 'Remove the arrival at {{station}}?',
  removeMessage:
    'This leg will be removed from your totals, with any note, photo or stamp that came with it.',
  removeCompletedMessage:
    'This leg will be removed from your totals, with any note, photo or stamp that came with it. The challenge reopens, paused.',
  removeConfirm: 'Remove arrival',
};

export const ja: typeof en = {
  marks: {
    estimate: '推定',
    check: '時間を確認',
  },
  hours: '時間',
  minutes: '分',
  movingTime: '歩行時間',
  started: '出発',
  arrived: '到着',
  arrivalDate: '到着日',
  arrivalTime: '到着時刻',

  fixTimer: 'タイマーを直す',
  whatHappened: 'どうしましたか？',
  stillWalking: 'まだ歩いていますか？',
  timerSummary:
    'タイマーは{{duration}}になっています。\n{{from}}〜{{to}}の目安は約{{minutes}}分です。',
  answers: {
    leaving: '今から{{station}}を出発する',
    stopped: '{{station}}で歩き終えた',
    break: '途中で休憩した',
    arrived: 'もう到着している',
  },
  answerHints: {
    leaving: '0:00から計り直します',
    stopped: '0:00に戻して一時停止します',
    break: '実際に歩いた時間を入力します',
    arrived: '着いた駅と時刻を選びます',
  },
  keep: 'このまま続ける',
  keepDuration: '{{duration}}のままにする',
  pauseFromNow: '今から一時停止',
  howLongWalked: 'ここまで歩いた時間',
  breakMessage:
    '休憩を除いた時間を入力してください。\nこの区間の目安は約{{minutes}}分です。',
  setTimer: 'タイマーを合わせる',
  whereArrived: 'どの駅に着きましたか？',
  now: 'たった今',
  recordLegs: '{{station}}まで{{legs}}を記録',

  editTimes: '時間を修正',
  speed: '時速{{speed}} km',
  useEstimate: '目安の時間にする',
  confirmTime: '{{duration}}で間違いない',
  legChanges: '{{leg}}も変わります',
  startChanges: '出発時刻も変わります',
  timerChanges: '今のタイマーも変わります',

  pastWalkTitle: '歩いた記録を追加',
  date: '歩いた日',
  startTime: '出発時刻',
  optional: '指定なし',
  pastWalkNote:
    '日付だけでも追加できます。歩行時間は距離に応じて各区間に配分し、推定として記録します。',
  addPastWalk: 'この内容で追加',

  removeArrival: '最後の到着を取り消す',
  removeTitle: '{{station}}への到着を\n取り消しますか？',
  removeMessage:
    'この区間は、メモや写真、ここで獲得したスタンプとともに記録から消えます。',
  removeCompletedMessage:
    'この区間は、メモや写真、ここで獲得したスタンプとともに記録から消え、チャレンジは一時停止中に戻ります。',
  removeConfirm: '到着を取り消す',
};
