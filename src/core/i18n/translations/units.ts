export const en = {
  km: 'km',
  kcal: 'kcal',
  hour: 'h',
  minuteShort: 'm',
  minute: 'min',
  second: 's',
  distance: '{{km}} km',
  kcalEstimate: '{{kcal}} kcal est.',
  legs_one: '{{count, number}} leg',
  legs_other: '{{count, number}} legs',
  stations_one: '{{count}} station',
  stations_other: '{{count}} stations',
};

export const ja: typeof en = {
  km: 'km',
  kcal: 'kcal',
  hour: '時間',
  minuteShort: '分',
  minute: '分',
  second: '秒',
  distance: '{{km}} km',
  kcalEstimate: '推定{{kcal}} kcal',
  legs_one: '{{count, number}}区間',
  legs_other: '{{count, number}}区間',
  stations_one: '{{count}}駅',
  stations_other: '{{count}}駅',
};
