import * as entitlement from './entitlement';
import * as errors from './errors';
import * as unlock from './unlock';

export const en = {
  entitlement: entitlement.en,
  errors: errors.en,
  unlock: unlock.en,
};

export const ja: typeof en = {
  entitlement: entitlement.ja,
  errors: errors.ja,
  unlock: unlock.ja,
};
