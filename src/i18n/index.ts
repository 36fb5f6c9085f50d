import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/domain/settings';
import en from './en.json';
import ko from './ko.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function createI18n(language: Language, translation: typeof en): i18n {
  const instance = createInstance({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}

/** One instance per language, so that the current language is derived from Settings and never stored twice. */
export const I18N_INSTANCES: Record<Language, i18n> = { ko: createI18n('ko', ko), en: createI18n('en', en) };
