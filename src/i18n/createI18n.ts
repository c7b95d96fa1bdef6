// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import arabic from './ar';
import english from './en';
import hebrew from './he';

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: {
      en: { translation: english },
      ar: { translation: arabic },
      he: { translation: hebrew },
    },
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
