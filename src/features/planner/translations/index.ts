import * as planner from './planner';

export const en = {
  planner: planner.en,
};

export const ja: typeof en = {
  planner: planner.ja,
};
