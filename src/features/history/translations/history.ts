export const en = {
  title: 'History',
  empty: 'No walks yet — pick a line on Home.',
  emptyFilter: 'No walks on the {{line}} yet.',
  filter: 'Filter by line',
  allLines: 'All lines',
  showAllLines: 'Show all lines',
  delete: 'Delete',
  deleteChallenge: 'Delete challenge',
  deleteTitle: 'Delete this challenge?',
  deleteMessage:
    '{{line}}: {{legs}} and {{km}} km will be removed from your totals, with their notes and stamps. This can’t be undone.',
  deleted: 'Challenge deleted',
};

export const ja: typeof en = {
  title: '履歴',
  empty: 'まだ記録がありません。ホームで路線を選びましょう。',
  emptyFilter: '{{line}}の記録はまだありません。',
  filter: '路線で絞り込む',
  allLines: 'すべて',
  showAllLines: 'すべての路線を表示',
  delete: '削除',
  deleteChallenge: 'チャレンジを削除',
  deleteTitle: 'この記録を削除しますか？',
  deleteMessage:
    '{{line}}の{{legs}}・{{km}} kmが、メモやスタンプとともに記録から消えます。元には戻せません。',
  deleted: 'チャレンジを削除しました',
};
