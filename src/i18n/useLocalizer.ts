import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/settings/settings';

import { i18n } from './i18n';
import { type Localizer, LOCALIZERS } from './localizer';

const TRANSLATION_OPTIONS = { i18n };

/** Returns the current language's Localizer, and re-renders the caller when the language changes. */
export function useLocalizer(): Localizer {
  useTranslation('common', TRANSLATION_OPTIONS);
  return LOCALIZERS[i18n.language as Language];
}
