import * as common from './common';
import * as errors from './errors';
import * as units from './units';

export const en = {
  common: common.en,
  errors: errors.en,
  units: units.en,
};

export const ja: typeof en = {
  common: common.ja,
  errors: errors.ja,
  units: units.ja,
};
