export const en = {
  title: 'Stamp book',
  progress: '{{earned}} of {{total}} stamps',
  emptyTitle: 'Your first stamp is\none station away',
  emptyMessage: 'Every station you reach earns its stamp.',
  emptyAction: 'Choose a line',
  latest: 'Latest',
  shortProgress: '{{earned}} of {{total}}',
  sealProgress: '{{earned}} of {{total}} seals',
  sealEarned: 'Seal earned on\n{{date}}',
  sealRemaining: '{{remaining}} more for the line’s seal',
  sealsMessage:
    'Walk every station of a line for its seal, and all 12 for the final one.',
  completeMessage: 'You have walked every station of all 12 lines.',
  finalSeal: 'Final seal',
  sealName: '{{line}} seal',
};

export const ja: typeof en = {
  title: 'スタンプ帳',
  progress: '{{earned}} / {{total}}駅',
  emptyTitle: '最初のスタンプまで、あとひと駅',
  emptyMessage: '駅に着くたび、スタンプが押されます。',
  emptyAction: '路線を選ぶ',
  latest: '最近のスタンプ',
  shortProgress: '{{earned}} / {{total}}駅',
  sealProgress: '完歩印 {{earned}} / {{total}}',
  sealEarned: '完歩した日\n{{date}}',
  sealRemaining: '完歩印まで、あと{{remaining}}駅',
  sealsMessage:
    '全駅を歩くと路線の完歩印、12路線そろうと全線完歩印がもらえます。',
  completeMessage: '12路線のすべての駅を歩きました。',
  finalSeal: '全線完歩印',
  sealName: '{{line}}の完歩印',
};
