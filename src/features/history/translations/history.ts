export const en = {
  title: 'History',
  empty: 'No walks yet — pick a line on Home.',
  pickLine: 'Pick a line',
  view: 'History view',
  views: { challenges: 'Challenges', days: 'Days' },
  filter: 'Filter by line',
  allLines: 'All lines',
  lineCompleted: 'Completed',
  delete: 'Delete',
  deleteChallenge: 'Delete challenge',
  deleteTitle: 'Delete this challenge?',
  deleteMessage:
    '{{line}}: {{legs}} and {{km}} km will be removed from your totals, with their notes, photos and stamps. This can’t be undone.',
  deleteEmptyMessage: 'It has no legs, so your totals won’t change.',
  deleted: 'Challenge deleted',
};

export const ja: typeof en = {
  title: '履歴',
  empty: 'まだ記録がありません。\nホームで路線を選びましょう。',
  pickLine: '路線を選ぶ',
  view: '履歴の表示',
  views: { challenges: 'チャレンジ', days: '日ごと' },
  filter: '路線で絞り込む',
  allLines: 'すべて',
  lineCompleted: '完歩',
  delete: '削除',
  deleteChallenge: 'チャレンジを削除',
  deleteTitle: 'この記録を削除しますか？',
  deleteMessage:
    '{{line}}の{{legs}}・{{km}} kmが、メモ・写真・スタンプとともに記録から消えます。元には戻せません。',
  deleteEmptyMessage: '歩いた区間がないため、\n削除しても合計は変わりません。',
  deleted: 'チャレンジを削除しました',
};
