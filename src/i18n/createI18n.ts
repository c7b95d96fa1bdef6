// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n, type PostProcessorModule } from 'i18next';
import arabic from './ar';
import english from './en';
import hebrew from './he';

const RESOURCES = {
  en: { translation: english },
  ar: { translation: arabic },
  he: { translation: hebrew },
};

/** In a right-to-left paragraph, a leading number or a final full stop would move to the other end. */
const LEFT_TO_RIGHT_MARKS: PostProcessorModule = {
  type: 'postProcessor',
  name: 'leftToRightMarks',
  process: text =>
    text.replace(/^[^a-z]/gim, '\u200e$&').replace(/[^a-z]$/gim, '$&\u200e'),
};

export function createI18n(languageTag: string): i18n {
  const instance = createInstance().use(LEFT_TO_RIGHT_MARKS);
  const [language = ''] = languageTag.split('-');
  const isMirroredEnglish =
    instance.dir(languageTag) === 'rtl' && !(language in RESOURCES);
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: RESOURCES,
    postProcess: isMirroredEnglish && LEFT_TO_RIGHT_MARKS.name,
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
