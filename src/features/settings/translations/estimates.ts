export const en = {
  distance: {
    title: 'Distance',
    body: 'Each leg counts its track distance, never GPS. Streets are longer: published walks of the 34.5\u00a0km Yamanote loop measure 40–46\u00a0km.',
  },
  time: {
    title: 'Time',
    body: 'Estimated times assume 5\u00a0km/h and leave out signal waits and breaks. Your own time is measured between arrivals, without pauses.',
  },
  calories: {
    title: 'Calories',
    body: '0.7 × 60\u00a0kg × distance in km, or about 42\u00a0kcal a kilometre. It uses an average body weight, so it is only a rough guide.',
  },
};

export const ja: typeof en = {
  distance: {
    title: '距離',
    body: 'GPSは使わず、線路の距離で数えます。実際の道のりはもっと長く、一周34.5\u00a0kmの山手線を歩いた人の記録では、40〜46\u00a0kmになります。',
  },
  time: {
    title: '所要時間',
    body: '所要時間の目安は時速5\u00a0kmで計算し、信号待ちや休憩は含みません。歩行時間は、到着から次の到着までの時間から一時停止を除いたものです。',
  },
  calories: {
    title: 'カロリー',
    body: '0.7 × 60\u00a0kg × 距離（km）で計算し、1\u00a0kmあたり約42\u00a0kcalです。平均的な体重を使った、おおよその目安です。',
  },
};
