import * as notes from './notes';

export const en = {
  notes: notes.en,
};

export const ja: typeof en = {
  notes: notes.ja,
};
