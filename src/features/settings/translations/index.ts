import * as about from './about';
import * as estimates from './estimates';
import * as privacy from './privacy';
import * as settings from './settings';
import * as terms from './terms';

export const en = {
  about: about.en,
  estimates: estimates.en,
  privacy: privacy.en,
  settings: settings.en,
  terms: terms.en,
};

export const ja: typeof en = {
  about: about.ja,
  estimates: estimates.ja,
  privacy: privacy.ja,
  settings: settings.ja,
  terms: terms.ja,
};
