export const en = {
  distance: 'Distance',
  estimate: 'Estimate',
  time: 'Time',
  moving: 'Moving',
  legs: 'Legs',
  legCount_one: 'Leg',
  legCount_other: 'Legs',
};

export const ja: typeof en = {
  distance: '距離',
  estimate: '推定カロリー',
  time: '時間',
  moving: '歩行時間',
  legs: '区間',
  legCount_one: '区間',
  legCount_other: '区間',
};
