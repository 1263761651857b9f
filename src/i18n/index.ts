import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/language';
import { english } from './en';
import { chinese } from './zh-TW';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/**
 * Hermes has no Intl.PluralRules, so i18next applies one/other to every
 * language there. Chinese therefore has both forms, which its type enforces.
 */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: {
      en: { translation: english },
      'zh-TW': { translation: chinese },
    },
    initAsync: false,
    // Translations go into native text, never into HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
