import * as challenge from './challenge';
import * as stats from './stats';

export const en = {
  challenge: challenge.en,
  stats: stats.en,
};

export const ja: typeof en = {
  challenge: challenge.ja,
  stats: stats.ja,
};
