export const en = {
  estimate: 'About {{minutes}} min at 5 km/h',
  runs: 'Runs',
  notStarted: 'Not started',
  legSummary: '{{km}} km · {{minutes}} min',
  backTo: 'back to {{station}}',
  walked: 'Walked',
  notWalked: 'Not walked yet',
  transfers: 'Change for {{lines}}',
  sharedTrack:
    'The shared track from Wakoshi to Kotake-mukaihara is walked as the Yurakucho Line.',
  start: 'Start challenge',
  unlock: 'Unlock to start',
  direction: 'Direction',
  startStation: 'Start station',
  routeSummary:
    '{{from}} → {{to}} · {{legs}} · {{km}} km · about {{minutes}} min',
  startFrom: 'Start from {{station}}',
};

export const ja: typeof en = {
  estimate: '時速5 kmで約{{minutes}}分',
  runs: '完歩回数',
  notStarted: 'まだ歩いていません',
  legSummary: '{{km}} km・{{minutes}}分',
  backTo: '{{station}}へ戻る',
  walked: '到達済み',
  notWalked: '未到達',
  transfers: '乗り換え：{{lines}}',
  sharedTrack: '和光市〜小竹向原の共用区間は、有楽町線として歩きます。',
  start: 'チャレンジを始める',
  unlock: 'ロックを解除して始める',
  direction: '方向',
  startStation: '出発駅',
  routeSummary: '{{from}} → {{to}}・{{legs}}・{{km}} km・約{{minutes}}分',
  startFrom: '{{station}}から始める',
};
