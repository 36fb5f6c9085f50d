import type { TFunction } from 'i18next';
import { resolveLanguage } from '@/domain/settings';
import { I18N_INSTANCES } from '@/i18n';
import type { AppContext } from './appContext';

/** Returns the translation function for text that is produced outside React, such as notifications. */
export function getTranslator({ personalStore, getSystemLanguageCode }: AppContext): TFunction {
  const { language } = personalStore.state.getState().data.settings;
  return I18N_INSTANCES[resolveLanguage(language, getSystemLanguageCode())].t;
}
