import * as core from '@/core/i18n/translations';
import * as activeWalk from '@/features/active-walk/translations';
import * as attachments from '@/features/attachments/translations';
import * as backup from '@/features/backup/translations';
import * as billing from '@/features/billing/translations';
import * as challenges from '@/features/challenges/translations';
import * as history from '@/features/history/translations';
import * as home from '@/features/home/translations';
import * as lineDetail from '@/features/line-detail/translations';
import * as rail from '@/features/rail/translations';
import * as recovery from '@/features/recovery/translations';
import * as settings from '@/features/settings/translations';
import * as sharing from '@/features/sharing/translations';
import * as stamps from '@/features/stamps/translations';
import * as tutorial from '@/features/tutorial/translations';

export const en = {
  ...core.en,
  ...activeWalk.en,
  ...attachments.en,
  ...backup.en,
  ...billing.en,
  ...challenges.en,
  ...history.en,
  ...home.en,
  ...lineDetail.en,
  ...rail.en,
  ...recovery.en,
  ...settings.en,
  ...sharing.en,
  ...stamps.en,
  ...tutorial.en,
  errors: {
    ...core.en.errors,
    ...backup.en.errors,
    ...billing.en.errors,
    ...recovery.en.errors,
  },
};

export const ja: typeof en = {
  ...core.ja,
  ...activeWalk.ja,
  ...attachments.ja,
  ...backup.ja,
  ...billing.ja,
  ...challenges.ja,
  ...history.ja,
  ...home.ja,
  ...lineDetail.ja,
  ...rail.ja,
  ...recovery.ja,
  ...settings.ja,
  ...sharing.ja,
  ...stamps.ja,
  ...tutorial.ja,
  errors: {
    ...core.ja.errors,
    ...backup.ja.errors,
    ...billing.ja.errors,
    ...recovery.ja.errors,
  },
};
