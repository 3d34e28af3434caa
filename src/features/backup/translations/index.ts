import * as backup from './backup';
import * as errors from './errors';

export const en = {
  backup: backup.en,
  errors: errors.en,
};

export const ja: typeof en = {
  backup: backup.ja,
  errors: errors.ja,
};
