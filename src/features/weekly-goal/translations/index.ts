import * as weeklyGoal from './weekly-goal';

export const en = {
  weeklyGoal: weeklyGoal.en,
};

export const ja: typeof en = {
  weeklyGoal: weeklyGoal.ja,
};
