import { useTranslation } from 'react-i18next';
import type { Language } from '@/domain/settings';
import { FORMATTERS, type Formatter } from '@/lib/formatter';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormatter(): Formatter {
  return FORMATTERS[useLanguage()];
}
