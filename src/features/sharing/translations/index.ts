import * as sharing from './sharing';

export const en = {
  sharing: sharing.en,
};

export const ja: typeof en = {
  sharing: sharing.ja,
};
