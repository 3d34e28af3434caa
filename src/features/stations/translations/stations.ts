export const en = {
  lines: 'Stamps by line',
  earnedLabel: '{{name}}, earned {{date}}',
  unearnedLabel: '{{name}}, not earned yet',
  stampEarned: 'Stamp earned',
  stampUnearned: 'No stamp yet',
  stampCount: 'Stamped on {{earned}} of {{total}} lines',
  otherLineHint:
    'Each line has its own stamp. Walk here on the {{line}} to earn this one.',
  sightTitle: 'Nearby',
  findSight: 'Find in Maps',
  findSightLabel: 'Find in Maps: {{sight}}',
  visits: 'Visits',
  noVisits: 'Walk to or from this station to earn its stamp.',
  visitTime: {
    start: 'Set off at {{time}}',
    arrival: 'Arrived at {{time}}',
  },
  estimatedVisitTime: {
    start: 'Set off at {{time}} (estimated)',
    arrival: 'Arrived at {{time}} (estimated)',
  },
  walkFromHere: 'Walk from here',
};

export const ja: typeof en = {
  lines: '路線ごとのスタンプ',
  earnedLabel: '{{name}}、{{date}}に獲得',
  unearnedLabel: '{{name}}、未獲得',
  stampEarned: 'スタンプ獲得済み',
  stampUnearned: 'スタンプは未獲得',
  stampCount: '{{total}}路線中{{earned}}路線で獲得',
  otherLineHint:
    'スタンプは路線ごとに集めます。\n{{line}}でも歩くと押されます。',
  sightTitle: '近くの見どころ',
  findSight: '地図アプリで探す',
  findSightLabel: '{{sight}}を地図アプリで探す',
  visits: '訪れた日',
  noVisits: 'この駅を含む区間を歩くと、\nスタンプが押されます。',
  visitTime: {
    start: '{{time}} 出発',
    arrival: '{{time}} 到着',
  },
  estimatedVisitTime: {
    start: '{{time}}ごろ出発（推定）',
    arrival: '{{time}}ごろ到着（推定）',
  },
  walkFromHere: 'この駅から歩く',
};
