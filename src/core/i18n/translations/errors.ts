export const en = {
  save_failed:
    'Couldn’t save, so nothing was changed. Check your phone’s free space and try again.',
  storage_full:
    'There is no room for more records. Save a backup in Settings, then delete old challenges.',
  data_unreadable: 'Your records still can’t be read. Nothing was changed.',
  data_too_new: 'These records need a newer version of Hitoeki.',
  notes_unreadable:
    'Your notes couldn’t be read. Your walks are safe, and you can carry on walking.',
  command_outdated: 'That no longer applies, so nothing was changed.',
  invalid_input: 'That value can’t be used, so nothing was changed.',
  line_locked: 'Unlock this line to walk it.',
  store_unavailable: 'Store unavailable, try again',
  purchase_not_saved:
    'Your purchase is safe, but it couldn’t be saved on this phone. Free some space, then reopen the app.',
  share_failed: 'Couldn’t share the file. Please try again.',
  file_unreadable:
    'Couldn’t open that file. Save it to this phone and try again.',
  link_failed: 'Couldn’t open the store’s subscription page.',
  maps_unavailable: 'Couldn’t open a maps app. Check that one is installed.',
  backup_too_large:
    'This file is over 20 MB, too large to be a Hitoeki backup.',
  backup_truncated:
    'This backup is incomplete or damaged. Copy the file again, or choose another.',
  backup_is_csv:
    'This is a CSV file, which can’t be restored. Choose a backup ending in .json.',
  backup_unrecognized:
    'This file isn’t a Hitoeki backup. Choose one made with “Save a backup”.',
  backup_too_new:
    'This backup is from a newer version of Hitoeki. Update the app to restore it.',
  backup_unknown_station:
    'This backup names a station that Hitoeki doesn’t know: {{detail}}.',
  backup_invalid_field:
    'This backup has a missing or invalid value at {{detail}}.',
  backup_legs_mismatch:
    'The legs in this backup don’t match their challenge. Choose another backup.',
  recovery_incomplete:
    'Couldn’t finish saving. Check your phone’s free space and try again.',
};

export const ja: typeof en = {
  save_failed:
    '保存できなかったため、変更されていません。端末の空き容量を確認して、もう一度お試しください。',
  storage_full:
    'これ以上記録を保存できません。設定でバックアップを保存してから、古いチャレンジを削除してください。',
  data_unreadable: '記録を読み込めませんでした。データは変更していません。',
  data_too_new: 'この記録を開くには、アプリのアップデートが必要です。',
  notes_unreadable:
    'メモを読み込めませんでした。歩いた記録は無事で、このまま続けられます。',
  command_outdated: 'この操作はすでに無効のため、変更されていません。',
  invalid_input: 'この値は使えないため、変更されていません。',
  line_locked: 'この路線を歩くにはロックの解除が必要です。',
  store_unavailable: 'ストアに接続できません。もう一度お試しください',
  purchase_not_saved:
    '購入は完了していますが、端末に保存できませんでした。空き容量を確保して、アプリを開き直してください。',
  share_failed: 'ファイルを共有できませんでした。もう一度お試しください。',
  file_unreadable:
    'ファイルを開けませんでした。端末に保存してから、もう一度お試しください。',
  link_failed: 'ストアのサブスクリプション画面を開けませんでした。',
  maps_unavailable:
    '地図アプリを開けませんでした。インストールされているかご確認ください。',
  backup_too_large: 'ファイルが20 MBを超えているため、復元できません。',
  backup_truncated:
    'バックアップが途中で切れているか、壊れています。コピーし直すか、別のファイルを選んでください。',
  backup_is_csv:
    'CSVファイルからは復元できません。末尾が .json のバックアップを選んでください。',
  backup_unrecognized:
    'ひと駅のバックアップではありません。「バックアップを保存」で作ったファイルを選んでください。',
  backup_too_new:
    '新しいバージョンで作られたバックアップです。アプリをアップデートしてから復元してください。',
  backup_unknown_station:
    'バックアップに不明な駅が含まれています（{{detail}}）。',
  backup_invalid_field:
    'バックアップの値が欠けているか、正しくありません（{{detail}}）。',
  backup_legs_mismatch:
    'バックアップ内の区間がチャレンジと一致しません。別のバックアップを選んでください。',
  recovery_incomplete:
    '保存を完了できませんでした。端末の空き容量を確認して、もう一度お試しください。',
};
