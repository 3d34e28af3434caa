import * as about from './about';
import * as backup from './backup';
import * as calendar from './calendar';
import * as challenge from './challenge';
import * as challengeDetail from './challenge-detail';
import * as common from './common';
import * as errors from './errors';
import * as estimates from './estimates';
import * as history from './history';
import * as home from './home';
import * as lineDetail from './line-detail';
import * as notes from './notes';
import * as privacy from './privacy';
import * as rail from './rail';
import * as recovery from './recovery';
import * as settings from './settings';
import * as sharing from './sharing';
import * as stamps from './stamps';
import * as stats from './stats';
import * as terms from './terms';
import * as tutorial from './tutorial';
import * as units from './units';
import * as unlock from './unlock';
import * as walk from './walk';

export const en = {
  about: about.en,
  backup: backup.en,
  calendar: calendar.en,
  challenge: challenge.en,
  challengeDetail: challengeDetail.en,
  common: common.en,
  errors: errors.en,
  estimates: estimates.en,
  history: history.en,
  home: home.en,
  lineDetail: lineDetail.en,
  notes: notes.en,
  privacy: privacy.en,
  rail: rail.en,
  recovery: recovery.en,
  settings: settings.en,
  sharing: sharing.en,
  stamps: stamps.en,
  stats: stats.en,
  terms: terms.en,
  tutorial: tutorial.en,
  units: units.en,
  unlock: unlock.en,
  walk: walk.en,
};

export const ja: typeof en = {
  about: about.ja,
  backup: backup.ja,
  calendar: calendar.ja,
  challenge: challenge.ja,
  challengeDetail: challengeDetail.ja,
  common: common.ja,
  errors: errors.ja,
  estimates: estimates.ja,
  history: history.ja,
  home: home.ja,
  lineDetail: lineDetail.ja,
  notes: notes.ja,
  privacy: privacy.ja,
  rail: rail.ja,
  recovery: recovery.ja,
  settings: settings.ja,
  sharing: sharing.ja,
  stamps: stamps.ja,
  stats: stats.ja,
  terms: terms.ja,
  tutorial: tutorial.ja,
  units: units.ja,
  unlock: unlock.ja,
  walk: walk.ja,
};
