import * as core from '@/core/i18n/translations';
import * as activeWalk from '@/features/active-walk/translations';
import * as attachments from '@/features/attachments/translations';
import * as backup from '@/features/backup/translations';
import * as billing from '@/features/billing/translations';
import * as challenges from '@/features/challenges/translations';
import * as corrections from '@/features/corrections/translations';
import * as history from '@/features/history/translations';
import * as home from '@/features/home/translations';
import * as lineDetail from '@/features/line-detail/translations';
import * as planner from '@/features/planner/translations';
import * as rail from '@/features/rail/translations';
import * as recovery from '@/features/recovery/translations';
import * as reminders from '@/features/reminders/translations';
import * as settings from '@/features/settings/translations';
import * as sharing from '@/features/sharing/translations';
import * as stamps from '@/features/stamps/translations';
import * as stations from '@/features/stations/translations';
import * as tutorial from '@/features/tutorial/translations';
import * as weeklyGoal from '@/features/weekly-goal/translations';

export const en = {
  ...core.en,
  ...activeWalk.en,
  ...attachments.en,
  ...backup.en,
  ...billing.en,
  ...challenges.en,
  ...corrections.en,
  ...history.en,
  ...home.en,
  ...lineDetail.en,
  ...planner.en,
  ...rail.en,
  ...recovery.en,
  ...reminders.en,
  ...settings.en,
  ...sharing.en,
  ...stamps.en,
  ...stations.en,
  ...tutorial.en,
  ...weeklyGoal.en,
  errors: {
    ...core.en.errors,
    ...attachments.en.errors,
    ...backup.en.errors,
    ...billing.en.errors,
    ...corrections.en.errors,
    ...recovery.en.errors,
    ...reminders.en.errors,
  },
};

export const ja: typeof en = {
  ...core.ja,
  ...activeWalk.ja,
  ...attachments.ja,
  ...backup.ja,
  ...billing.ja,
  ...challenges.ja,
  ...corrections.ja,
  ...history.ja,
  ...home.ja,
  ...lineDetail.ja,
  ...planner.ja,
  ...rail.ja,
  ...recovery.ja,
  ...reminders.ja,
  ...settings.ja,
  ...sharing.ja,
  ...stamps.ja,
  ...stations.ja,
  ...tutorial.ja,
  ...weeklyGoal.ja,
  errors: {
    ...core.ja.errors,
    ...attachments.ja.errors,
    ...backup.ja.errors,
    ...billing.ja.errors,
    ...corrections.ja.errors,
    ...recovery.ja.errors,
    ...reminders.ja.errors,
  },
};
