import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/core/i18n/language';

import { en, ja } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    // Hermes lacks Intl.PluralRules, so Japanese needs its `_one` keys too.
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
