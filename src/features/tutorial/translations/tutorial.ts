export const en = {
  skip: 'Skip',
  next: 'Next',
  finish: 'Finish',
  step: 'Step {{number}}',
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
    body: 'Most are 1–2 km apart. Take breaks as you like. Press Stop for today, and carry on another day.',
  },
  arrive: {
    title: 'Press Arrived',
    body: 'Your time, distance and calories are saved, with a stamp. Turn on One station at a time, and the timer stops there too.',
  },
  estimatesNote:
    'Times assume 5 km/h without signals or breaks. Calories assume 60 kg. Both are rough estimates.',
};

export const ja: typeof en = {
  skip: 'スキップ',
  next: '次へ',
  finish: 'はじめる',
  step: 'ステップ{{number}}',
  line: {
    title: '路線を選ぶ',
    body: '東京の12路線、281駅。全線でも、好きな区間だけでも歩けます。',
  },
  start: {
    title: '出発駅へ向かう',
    body: '出発駅までは電車でも大丈夫。着いてボタンを押すと、計測が始まります。',
  },
  walk: {
    title: '次の駅まで歩く',
    body: '駅と駅の間は、たいてい1〜2 km。休憩は自由です。「今日はここまで」を押せば、続きは別の日に歩けます。',
  },
  arrive: {
    title: '「到着」を押す',
    body: '時間・距離・カロリーが記録され、スタンプが押されます。「ひと駅ずつ歩く」をオンにすると、タイマーも止まります。',
  },
  estimatesNote:
    '所要時間は信号待ちや休憩を除いた時速5 km、カロリーは体重60 kgで計算した目安です。',
};
