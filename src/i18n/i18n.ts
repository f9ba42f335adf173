import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // Hermes has no Intl.PluralRules. For a bare language code i18next then applies the English rule.
  lng: 'en',
  resources: { en: englishResources },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});
