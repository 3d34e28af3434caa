export const en = {
  skip: 'Skip',
  next: 'Next',
  finish: 'Finish',
  step: 'Step {{number}}',
  line: {
    title: 'Choose a line',
    body: '12 Tokyo lines, 281 stations. Pick a line, a direction and the station to start from.',
  },
  start: {
    title: 'Go to the first station',
    body: 'Get there any way you like. The timer only starts when you say you’re there.',
  },
  walk: {
    title: 'Walk to the next station',
    body: 'Most are 1–2 km apart. Go at your own pace and take breaks. One station a day is fine.',
  },
  arrive: {
    title: 'Press Arrived',
    body: 'Your time, distance and calories are saved, and the station’s stamp is yours.',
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
    body: '東京の12路線、281駅。歩きたい路線と方向、出発駅を選びます。',
  },
  start: {
    title: '出発駅へ向かう',
    body: '出発駅までは電車でもかまいません。着いてボタンを押すと、計測が始まります。',
  },
  walk: {
    title: '次の駅まで歩く',
    body: '駅と駅の間は、たいてい1〜2 km。休憩しながら自分のペースで。1日ひと駅でも大丈夫です。',
  },
  arrive: {
    title: '「到着」を押す',
    body: '時間・距離・カロリーが記録され、駅のスタンプが押されます。',
  },
  estimatesNote:
    '所要時間は信号待ちや休憩を除いた時速5 km、カロリーは体重60 kgで計算した目安です。',
};
