import * as errors from './errors';
import * as unlock from './unlock';

export const en = {
  errors: errors.en,
  unlock: unlock.en,
};

export const ja: typeof en = {
  errors: errors.ja,
  unlock: unlock.ja,
};
