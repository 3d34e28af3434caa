export const en = {
  skip: 'Skip',
  next: 'Next',
  finish: 'Finish',
  step: 'Step {{number}}',
  legEstimate: '{{km}} km · about {{minutes}} min',
  line: {
    title: 'Choose a line',
    body: '12 Tokyo lines, 281 stations. Walk a whole line, or any section of it.',
  },
  start: {
    title: 'Go to the first station',
    body: 'Get there any way you like. The timer only starts when you say you’re there.',
  },
  walk: {
    title: 'Walk to the next station',
    body: 'Most are 1–2 km apart. Take breaks as you like. You can stop for today, and carry on another day.',
  },
  arrive: {
    title: 'Press Arrived',
    body: 'You get a stamp, and your time, distance and calories are saved. With “One station at a time” on, the timer stops too.',
  },
  estimatesNote:
    'Estimates assume 5 km/h without red lights or breaks, and a body weight of 60\u00A0kg.',
};

export const ja: typeof en = {
  skip: 'スキップ',
  next: '次へ',
  finish: 'はじめる',
  step: 'ステップ{{number}}',
  legEstimate: '{{km}} km・約{{minutes}}分',
  line: {
    title: '路線を選ぶ',
    body: '東京の12路線、281駅。\n好きな区間だけでも歩けます。',
  },
  start: {
    title: '出発駅へ向かう',
    body: '出発駅までは電車でも大丈夫。\n着いたらボタンを押して、計測開始。',
  },
  walk: {
    title: '次の駅まで歩く',
    body: '駅間は1〜2 kmほど。休憩は自由です。\n「今日はここまで」を押せば、\n続きは別の日に歩けます。',
  },
  arrive: {
    title: '「到着」を押す',
    body: '時間・距離・カロリーが記録され、\nスタンプが押されます。\n「ひと駅ずつ歩く」をオンにすると、\nタイマーも止まります。',
  },
  estimatesNote:
    '目安は時速5 km・体重60 kgで計算。\n信号待ちや休憩は含みません。',
};
