import * as errors from './errors';
import * as reminders from './reminders';

export const en = {
  errors: errors.en,
  reminders: reminders.en,
};

export const ja: typeof en = {
  errors: errors.ja,
  reminders: reminders.ja,
};
