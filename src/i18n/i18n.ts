import { createInstance } from 'i18next';

import { EN_RESOURCES } from './resources/en/namespaces';
import { ES_RESOURCES } from './resources/es/namespaces';
import { PT_RESOURCES } from './resources/pt/namespaces';

export const RESOURCES = { en: EN_RESOURCES, pt: PT_RESOURCES, es: ES_RESOURCES };

export type Namespace = keyof typeof EN_RESOURCES;

export const i18n = createInstance();

void i18n.init({
  resources: RESOURCES,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Text components do not interpret markup, and reports escape text where they insert it.
  interpolation: { escapeValue: false },
});
