import * as tutorial from './tutorial';

export const en = {
  tutorial: tutorial.en,
};

export const ja: typeof en = {
  tutorial: tutorial.ja,
};
