import * as rail from './rail';

export const en = {
  rail: rail.en,
};

export const ja: typeof en = {
  rail: rail.ja,
};
