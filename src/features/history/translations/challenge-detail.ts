export const en = {
  empty: 'No legs yet. Each arrival will appear here.',
  emptyAbandoned: 'This challenge ended before its first arrival.',
  chartTitle: 'Minutes per leg',
  chartLegend: 'at 5 km/h',
  legAgainstEstimate: '{{time}} · {{minutes}} min at 5 km/h',
  barLabel:
    'Leg {{number}}, to {{station}}: {{duration}}, against {{minutes}} min at 5 km/h',
  previousLeg: 'Previous leg',
  nextLeg: 'Next leg',
  kcalColumn: 'kcal est.',
  arrivalColumn: 'Arrival',
  rowLabel: '{{from}} to {{to}}, {{summary}}, arrived {{time}}',
  tableHint: 'Tap a leg to correct its time or add a note.',
};

export const ja: typeof en = {
  empty: 'まだ区間の記録がありません。到着するとここに並びます。',
  emptyAbandoned: '最初の駅に着く前に終了したチャレンジです。',
  chartTitle: '区間ごとの時間（分）',
  chartLegend: '時速5 km',
  legAgainstEstimate: '{{time}}・時速5 kmなら{{minutes}}分',
  barLabel:
    '第{{number}}区間、{{station}}まで{{duration}}。時速5 kmなら{{minutes}}分',
  previousLeg: '前の区間',
  nextLeg: '次の区間',
  kcalColumn: '推定kcal',
  arrivalColumn: '到着',
  rowLabel: '{{from}}から{{to}}、{{summary}}、{{time}}到着',
  tableHint: '区間をタップすると、時間の修正やメモの追加ができます。',
};
