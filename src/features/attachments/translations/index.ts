import * as errors from './errors';
import * as notes from './notes';
import * as photos from './photos';

export const en = {
  errors: errors.en,
  notes: notes.en,
  photos: photos.en,
};

export const ja: typeof en = {
  errors: errors.ja,
  notes: notes.ja,
  photos: photos.ja,
};
