import type { BackupErrorCode } from '../domain/error-codes';

export const en: Record<BackupErrorCode, string> = {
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
};

export const ja: typeof en = {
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
};
