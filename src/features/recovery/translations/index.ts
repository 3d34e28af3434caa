import * as errors from './errors';
import * as recovery from './recovery';

export const en = {
  errors: errors.en,
  recovery: recovery.en,
};

export const ja: typeof en = {
  errors: errors.ja,
  recovery: recovery.ja,
};
