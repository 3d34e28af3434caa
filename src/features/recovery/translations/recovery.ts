export const en = {
  title: 'Your records couldn’t be read',
  message:
    'Nothing has been changed or deleted. Try again first, or restart your phone.',
  tooNewTitle: 'Update Hitoeki to continue',
  tooNewMessage:
    'A newer version saved these records. They are untouched and will open after the update.',
  otherOptions: 'If that doesn’t help',
  shareData: 'Save the unreadable data',
  keepReadable: 'Keep what is readable',
  confirmTitle: 'Replace the unreadable data?',
  nothingLost: 'No legs will be lost.',
  legsLost_one:
    '{{count, number}} leg on this phone can’t be recovered. Save the unreadable data first if you want a copy.',
  legsLost_other:
    '{{count, number}} legs on this phone can’t be recovered. Save the unreadable data first if you want a copy.',
  unknownLost:
    'Anything else on this phone can’t be recovered. Save the unreadable data first if you want a copy.',
  notesLost: 'Some notes on this phone can’t be recovered.',
  readableLegs: 'Legs still readable',
  backupLegs: 'Legs from the backup',
  confirm: 'Replace',
  erase: 'Erase and start over',
  eraseTitle: 'Erase the unreadable data?',
  eraseMessage:
    'Every challenge, leg and note on this phone will be gone for good. Save the unreadable data first if you want a copy.',
  crashTitle: 'Something went wrong',
  crashMessage: 'This screen couldn’t be shown. Your saved walks are safe.',
  copyIncomplete:
    'This copy is incomplete, because the phone refused to read some data. Close and reopen the app before you replace or erase anything.',
};

export const ja: typeof en = {
  title: '記録を読み込めません',
  message:
    'データは変更も削除もしていません。もう一度試すか、端末を再起動してください。',
  tooNewTitle: 'アップデートが必要です',
  tooNewMessage:
    '新しいバージョンで保存された記録です。データはそのまま残っており、アップデートすると開けます。',
  otherOptions: 'それでも開けないとき',
  shareData: '読めないデータを保存',
  keepReadable: '読める記録だけ残す',
  confirmTitle: '読めないデータを\n置き換えますか？',
  nothingLost: '失われる区間はありません。',
  legsLost_one:
    'この端末の{{count, number}}区間は復旧できません。控えが必要なら、先に読めないデータを保存してください。',
  legsLost_other:
    'この端末の{{count, number}}区間は復旧できません。控えが必要なら、先に読めないデータを保存してください。',
  unknownLost:
    'これ以外の記録は復旧できません。控えが必要なら、先に読めないデータを保存してください。',
  notesLost: '復旧できないメモがあります。',
  readableLegs: '読み込める区間',
  backupLegs: 'バックアップの区間',
  confirm: '置き換える',
  erase: '削除してやり直す',
  eraseTitle: '読めないデータを\n削除しますか？',
  eraseMessage:
    'この端末のチャレンジ、区間、メモがすべて消え、元には戻せません。控えが必要なら、先に読めないデータを保存してください。',
  crashTitle: '問題が発生しました',
  crashMessage: '画面を表示できませんでした。保存済みの記録は無事です。',
  copyIncomplete:
    '端末が一部のデータを読み出せなかったため、この控えは不完全です。置き換えや削除の前に、アプリを終了して開き直してください。',
};
