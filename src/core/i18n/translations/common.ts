export const en = {
  appName: 'Hitoeki',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  done: 'Done',
  more: 'More',
  retry: 'Try again',
  goHome: 'Go to Home',
  notFoundTitle: 'Nothing here',
  notFoundMessage: 'This page doesn’t exist,\nor its challenge was deleted.',
};

export const ja: typeof en = {
  appName: 'ひと駅',
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  save: '保存',
  done: '完了',
  more: 'その他の操作',
  retry: 'もう一度試す',
  goHome: 'ホームへ',
  notFoundTitle: 'ページが見つかりません',
  notFoundMessage: 'ページが存在しないか、\nチャレンジが削除されています。',
};
