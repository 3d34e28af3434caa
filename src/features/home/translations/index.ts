import * as home from './home';

export const en = {
  home: home.en,
};

export const ja: typeof en = {
  home: home.ja,
};
