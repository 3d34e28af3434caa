import * as corrections from './corrections';
import * as errors from './errors';

export const en = {
  corrections: corrections.en,
  errors: errors.en,
};

export const ja: typeof en = {
  corrections: corrections.ja,
  errors: errors.ja,
};
