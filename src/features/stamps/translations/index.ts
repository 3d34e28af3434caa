import * as stamps from './stamps';

export const en = {
  stamps: stamps.en,
};

export const ja: typeof en = {
  stamps: stamps.ja,
};
