import * as errors from './errors';
import * as notes from './notes';

export const en = {
  errors: errors.en,
  notes: notes.en,
};

export const ja: typeof en = {
  errors: errors.ja,
  notes: notes.ja,
};
