import * as activeWalk from './active-walk';

export const en = {
  activeWalk: activeWalk.en,
};

export const ja: typeof en = {
  activeWalk: activeWalk.ja,
};
