export type BackupErrorCode =
  | 'backup_too_large'
  | 'backup_truncated'
  | 'backup_is_csv'
  | 'backup_unrecognized'
  | 'backup_too_new'
  | 'backup_unknown_station'
  | 'backup_invalid_field'
  | 'backup_legs_mismatch';

declare module '@/core/errors/app-error' {
  interface ErrorCodesByFeature {
    backup: BackupErrorCode;
  }
}
