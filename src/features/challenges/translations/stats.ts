export const en = {
  distance: 'Distance',
  estimate: 'Estimate',
  time: 'Time',
  moving: 'Moving',
  legs: 'Legs',
};

export const ja: typeof en = {
  distance: '距離',
  estimate: '推定',
  time: '時間',
  moving: '歩行時間',
  legs: '区間',
};
