import { UI_LANGS, type UiLang } from '@coach/domain';
import { createInstance, type i18n } from 'i18next';
// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import * as messages from './messages';

type Translations = { [Group in keyof typeof messages]: Record<keyof (typeof messages)[Group], string> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

function selectTranslations(uiLang: UiLang): Record<string, string> {
  return Object.fromEntries(
    Object.entries(messages).flatMap(([groupName, group]) =>
      Object.entries(group).map(([key, message]) => [`${groupName}.${key}`, message[uiLang]]),
    ),
  );
}

export function createI18n(uiLang: UiLang): i18n {
  const instance = createInstance();
  void instance.init({
    lng: uiLang,
    resources: { [uiLang]: { translation: selectTranslations(uiLang) } },
    initAsync: false,
    keySeparator: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function findDefaultUiLang(languageCodes: string[]): UiLang {
  return languageCodes.flatMap((code) => UI_LANGS.filter((uiLang) => uiLang === code))[0] ?? 'en';
}
