import { use } from 'react';
import { I18nContext } from 'react-i18next';

import { type Language, resolveLanguage } from './language';

/** Needs no subscription, because a change of language replaces the i18n instance. */
export function useLanguage(): Language {
  return resolveLanguage(use(I18nContext).i18n.language);
}
