export type BackupErrorCode =
  | 'backup_too_large'
  | 'backup_truncated'
  | 'backup_is_csv'
  | 'backup_unrecognized'
  | 'backup_too_new'
  | 'backup_unknown_station'
  | 'backup_invalid_field'
  | 'backup_legs_mismatch'
  | 'backup_cancelled'
  | 'archive_corrupt'
  | 'archive_encrypted'
  | 'archive_too_large'
  | 'archive_entry_too_large'
  | 'archive_too_many_entries'
  | 'archive_write_failed';

declare module '@/core/errors/app-error' {
  interface ErrorCodesByFeature {
    backup: BackupErrorCode;
  }
}
