// Hermes has no Intl.PluralRules, so the polyfill must load before i18next.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from './languages';
import { MESSAGE_LOADERS, type Messages } from './messageLoaders';
import { RULE_VARIABLES } from './ruleVariables';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** Creates a ready instance that holds the messages of `language` and of English, and no others. */
export function createI18n(language: Language, formatPlaceholder: (value: string) => string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    load: 'currentOnly',
    initAsync: false,
    resources: {
      en: { translation: MESSAGE_LOADERS.en() },
      [language]: { translation: MESSAGE_LOADERS[language]() },
    },
    // `escape` receives every interpolated value. Native text needs no HTML escaping.
    interpolation: { defaultVariables: RULE_VARIABLES, escape: formatPlaceholder },
  });
  return i18n;
}
