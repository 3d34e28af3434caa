export const en = {
  clockwise: 'Clockwise',
  counterClockwise: 'Counter-clockwise',
  toward: 'Toward {{station}}',
  via: 'via {{station}}',
  nextStation: 'Next station',
  goTo: 'Go to',
  from: 'From {{station}}',
  then: 'Then {{station}}',
  lastStop: 'Last stop',
  walked: 'Walked',
  fromTag: 'From',
  toTag: 'To',
  legEstimate: '{{km}} km · about {{minutes}} min',
  diagramLabel:
    'Route diagram of the {{line}}: {{walked}} of {{total}} legs walked',
};

export const ja: typeof en = {
  clockwise: '外回り',
  counterClockwise: '内回り',
  toward: '{{station}}方面',
  via: '{{station}}経由',
  nextStation: '次の駅',
  goTo: 'まずはこの駅へ',
  from: '{{station}}から',
  then: 'その次は{{station}}',
  lastStop: 'ゴール',
  walked: '到達済み',
  fromTag: '出発',
  toTag: '到着',
  legEstimate: '{{km}} km・約{{minutes}}分',
  diagramLabel:
    '{{line}}の路線図。{{total}}区間のうち{{walked}}区間を歩きました',
};
