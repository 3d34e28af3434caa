export const en = {
  title: 'Your records couldn’t be read',
  message:
    'Nothing has been changed or deleted. Try again first, or restart your phone.',
  tooNewTitle: 'Update Hitoeki to continue',
  tooNewMessage:
    'A newer version saved these records. They are untouched and will open after the update.',
  otherOptions: 'If that doesn’t help',
  keepReadable: 'Keep what is readable',
  useSnapshot: 'Use the automatic copy',
  confirmTitle: 'Recover these records?',
  nothingLost: 'Every leg and note is here.',
  estimatedLegs_one:
    '{{count, number}} leg gets an estimated time, which you can edit.',
  estimatedLegs_other:
    '{{count, number}} legs get estimated times, which you can edit.',
  mayBeIncomplete:
    'Some of the data couldn’t be read, so a challenge, note or photo may be missing.',
  confirm: 'Recover',
  erase: 'Erase and start over',
  eraseTitle: 'Erase the unreadable data?',
  eraseMessage:
    'Every challenge, leg, note and photo on this phone will be gone for good. Save the unreadable data first if you want a copy.',
  eraseConfirm: 'Erase',
  restoredTitle: 'Your records were restored',
  restoredMessage:
    'The saved data was damaged or missing, so Hitoeki used its automatic copy from\n{{time}}.',
  continue: 'Continue',
  crashTitle: 'Something went wrong',
  crashMessage: 'This screen couldn’t be shown.\nYour saved walks are safe.',
  copyIncomplete:
    'This copy is incomplete, because the phone refused to read some data. Close and reopen the app before you recover or erase anything.',
};

export const ja: typeof en = {
  title: '記録を読み込めません',
  message:
    'データは変更も削除もしていません。\nもう一度試すか、\n端末を再起動してください。',
  tooNewTitle: 'アップデートが必要です',
  tooNewMessage:
    '新しいバージョンの記録です。\nデータはそのまま残っており、\nアップデートすると開けます。',
  otherOptions: 'それでも開けないとき',
  keepReadable: '読める記録を残す',
  useSnapshot: '自動保存の控えを使う',
  confirmTitle: 'この記録で復旧しますか？',
  nothingLost: '区間もメモも、すべて無事です。',
  estimatedLegs_one:
    '{{count, number}}区間は推定の時間になります。\nあとから直せます。',
  estimatedLegs_other:
    '{{count, number}}区間は推定の時間になります。\nあとから直せます。',
  mayBeIncomplete:
    '読めない部分があるため、チャレンジやメモ、写真が欠けているかもしれません。',
  confirm: '復旧する',
  erase: '削除してやり直す',
  eraseTitle: '全記録を削除しますか？',
  eraseMessage:
    '記録、メモ、写真がすべて消え、\n元には戻せません。\n必要なら、読めないデータを\n先に保存してください。',
  eraseConfirm: '削除する',
  restoredTitle: '記録を復元しました',
  restoredMessage:
    '保存データを読み込めず、\n{{time}}に\n自動保存した控えから戻しました。',
  continue: '続ける',
  crashTitle: '問題が発生しました',
  crashMessage: '画面を表示できませんでした。\n保存済みの記録は無事です。',
  copyIncomplete:
    '端末が一部のデータを読み出せなかったため、この控えは不完全です。復旧や削除の前に、アプリを終了して開き直してください。',
};
