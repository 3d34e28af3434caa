export const en = {
  title: 'Stamp book',
  progress: '{{earned}} of {{total}} stamps',
  emptyTitle: 'Your first stamp is one station away',
  emptyMessage: 'Every station you reach earns its stamp.',
  sealsTitle: '{{earned}} of {{total}} line seals',
  sealsMessage:
    'Walk every station of a line for its seal, and all 12 for the final one.',
  completeMessage: 'You have walked every station of all 12 lines.',
  lineSeal: 'Line seal',
  finalSeal: 'Final seal',
  sealName: '{{line}} seal',
};

export const ja: typeof en = {
  title: 'スタンプ帳',
  progress: '{{earned}} / {{total}}駅',
  emptyTitle: '最初のスタンプまで、あとひと駅',
  emptyMessage: '駅に着くたびに、その駅のスタンプが押されます。',
  sealsTitle: '完歩印 {{earned}} / {{total}}',
  sealsMessage:
    '全駅を歩くと路線の完歩印、12路線そろうと全線完歩印がもらえます。',
  completeMessage: '12路線のすべての駅を歩きました。',
  lineSeal: '完歩印',
  finalSeal: '全線完歩印',
  sealName: '{{line}}の完歩印',
};
