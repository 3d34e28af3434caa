export const en = {
  distance: {
    title: 'Distance',
    body: 'Each leg counts its track distance, never GPS. Streets are longer: published walks of the 34.5 km Yamanote loop measure 40–46 km.',
  },
  time: {
    title: 'Time',
    body: 'Estimated times assume 5 km/h and leave out signal waits and breaks. Your own time is measured between arrivals, without pauses.',
  },
  calories: {
    title: 'Calories',
    body: '0.7 × 60 kg × distance in km, or about 42 kcal a kilometre. It uses an average body weight, so it is only a rough guide.',
  },
};

export const ja: typeof en = {
  distance: {
    title: '距離',
    body: '区間の距離はGPSではなく、線路の営業キロです。実際の道のりはもっと長く、34.5 kmの山手線一周は、公開されている徒歩の記録では40〜46 kmになります。',
  },
  time: {
    title: '所要時間',
    body: '所要時間の目安は時速5 kmで計算し、信号待ちや休憩は含みません。歩行時間は、到着から次の到着までの時間から一時停止を除いたものです。',
  },
  calories: {
    title: 'カロリー',
    body: '0.7 × 60 kg × 距離（km）で計算し、1 kmあたり約42 kcalです。平均的な体重を使った、おおよその目安です。',
  },
};
