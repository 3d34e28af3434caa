import type { CoreErrorCode } from '../../errors/app-error';

export const en: Record<CoreErrorCode, string> = {
  save_failed:
    'Couldn’t save, so nothing was changed. Check your phone’s free space and try again.',
  storage_full:
    'There is no room for more records. Save a backup in Settings, then delete old challenges.',
  data_unreadable:
    'Your records still can’t be read, and nothing was changed. Close the app and open it again.',
  data_too_new: 'These records need a newer version of Hitoeki.',
  command_outdated: 'That no longer applies, so nothing was changed.',
  invalid_input: 'That value can’t be used, so nothing was changed.',
  share_failed: 'Couldn’t share the file. Please try again.',
  file_unreadable:
    'Couldn’t open that file. Save it to this phone and try again.',
  maps_unavailable: 'Couldn’t open a maps app. Check that one is installed.',
};

export const ja: typeof en = {
  save_failed:
    '保存できなかったため、変更されていません。端末の空き容量を確認して、もう一度お試しください。',
  storage_full:
    'これ以上記録を保存できません。設定でバックアップを保存してから、古いチャレンジを削除してください。',
  data_unreadable:
    '記録を読み込めませんでした。データは変更していません。アプリを終了して開き直してください。',
  data_too_new: 'この記録を開くには、アプリのアップデートが必要です。',
  command_outdated: 'この操作はすでに無効のため、変更されていません。',
  invalid_input: 'この値は使えないため、変更されていません。',
  share_failed: 'ファイルを共有できませんでした。もう一度お試しください。',
  file_unreadable:
    'ファイルを開けませんでした。端末に保存してから、もう一度お試しください。',
  maps_unavailable:
    '地図アプリを開けませんでした。インストールされているかご確認ください。',
};
