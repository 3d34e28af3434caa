export const en = {
  title: 'Walking calendar',
  thisWeek: 'This week',
  walked: 'Walked',
  streak: 'Streak',
  dayUnit_one: 'day',
  dayUnit_other: 'days',
  weekUnit_one: 'week',
  weekUnit_other: 'weeks',
  openLabel:
    'Walking calendar. This week: {{km}} km. Days walked: {{days}}. Streak in weeks: {{weeks}}.',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  monthSummary_one: '{{km}} km on {{count}} day',
  monthSummary_other: '{{km}} km on {{count}} days',
  restDay: 'No legs on this day.',
};

export const ja: typeof en = {
  title: 'ウォーキングカレンダー',
  thisWeek: '今週',
  walked: '歩いた日',
  streak: '連続',
  dayUnit_one: '日',
  dayUnit_other: '日',
  weekUnit_one: '週',
  weekUnit_other: '週',
  openLabel:
    'ウォーキングカレンダー。今週は{{days}}日で{{km}} km、{{weeks}}週連続です。',
  previousMonth: '前の月',
  nextMonth: '次の月',
  monthSummary_one: '{{count}}日・{{km}} km',
  monthSummary_other: '{{count}}日・{{km}} km',
  restDay: 'この日の記録はありません。',
};
