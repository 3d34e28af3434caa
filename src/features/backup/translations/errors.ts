import type { BackupErrorCode } from '../domain/error-codes';

export const en: Record<BackupErrorCode, string> = {
  backup_too_large:
    'This file is over 20 MB and not a ZIP, so it isn’t a Hitoeki backup.',
  backup_truncated:
    'This backup is incomplete or damaged. Copy the file again, or choose another.',
  backup_is_csv:
    'This is a CSV file, which can’t be restored. Choose a backup ending in .json or .zip.',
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
  backup_cancelled: 'Cancelled. Nothing was changed.',
  archive_corrupt:
    'Part of this ZIP is damaged, so nothing was restored. Copy the file again, or choose another.',
  archive_encrypted: 'This ZIP has a password. Zip it again without one.',
  archive_too_large: 'This backup is over 16 GB, too large to restore.',
  archive_entry_too_large:
    'A file in this ZIP is over 20 MB, too large to restore.',
  archive_too_many_entries:
    'This ZIP has over 50,000 files, too many to restore.',
  archive_write_failed:
    'Couldn’t save the backup. Check your phone’s free space and try again.',
};

export const ja: typeof en = {
  backup_too_large: 'ZIP以外で20 MBを超えるファイルは復元できません。',
  backup_truncated:
    'ファイルが壊れています。\nコピーし直すか、\n別のものを選んでください。',
  backup_is_csv:
    'CSVファイルからは復元できません。末尾が .json か .zip のバックアップを選んでください。',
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
  backup_cancelled: 'キャンセルしました。記録は変更していません。',
  archive_corrupt:
    'ZIPの一部が壊れているため、復元しませんでした。コピーし直すか、別のファイルを選んでください。',
  archive_encrypted:
    'パスワード付きのZIPは開けません。パスワードなしで圧縮し直してください。',
  archive_too_large: 'バックアップが16 GBを超えているため、復元できません。',
  archive_entry_too_large:
    'ZIPに20 MBを超えるファイルがあるため、復元できません。',
  archive_too_many_entries:
    'ZIP内のファイルが50,000個を超えているため、復元できません。',
  archive_write_failed:
    'バックアップを保存できませんでした。端末の空き容量を確認して、もう一度お試しください。',
};
