import type { TFunction } from 'i18next';

import type { Language } from '@/domain/settings/settings';

import { createFormatters, type Formatters } from './formatters';
import { i18n, type Namespace } from './i18n';

type AllNamespaces = ['common', ...Namespace[]];

/** The texts and formats of one language. Keys include their namespace: `patients:list.title`. */
export interface Localizer extends Formatters {
  language: Language;
  t: TFunction<AllNamespaces>;
}

function createLocalizer(language: Language): Localizer {
  return { language, t: i18n.getFixedT<AllNamespaces>(language), ...createFormatters(language) };
}

export const LOCALIZERS: Record<Language, Localizer> = {
  en: createLocalizer('en'),
  pt: createLocalizer('pt'),
  es: createLocalizer('es'),
};
