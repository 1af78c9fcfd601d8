import { UI_LANGS, type UiLang } from '@coach/domain';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { errorMessages } from './errorMessages';
import { messages } from './messages';

const LANGUAGE_KEY = 'studio.language';
const LOCALES: Record<UiLang, string> = { en: 'en-IE', es: 'es-ES', pt: 'pt-BR' };
const allMessages = { ...messages, ...errorMessages };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Record<keyof typeof allMessages, string> };
  }
}

function findUiLang(languageTags: (string | null)[]): UiLang {
  return languageTags.flatMap((tag) => UI_LANGS.filter((uiLang) => tag?.startsWith(uiLang)))[0] ?? 'en';
}

export function initializeI18n(): void {
  const resources = UI_LANGS.map((uiLang) => {
    const entries = Object.entries(allMessages).map(([key, message]) => [key, message[uiLang]]);
    return [uiLang, { translation: Object.fromEntries(entries) }];
  });
  i18next.on('languageChanged', (uiLang) => {
    document.documentElement.lang = uiLang;
    localStorage.setItem(LANGUAGE_KEY, uiLang);
  });
  void i18next.use(initReactI18next).init({
    lng: findUiLang([localStorage.getItem(LANGUAGE_KEY), ...navigator.languages]),
    resources: Object.fromEntries(resources),
    // React renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
}

export function useUiLang(): UiLang {
  return findUiLang([useTranslation().i18n.language]);
}

/** Returns a function that formats a local date, or a timestamp in the browser's time zone. */
export function useFormatDate(): (dateOrTimestamp: string) => string {
  const locale = LOCALES[useUiLang()];
  return (value) => {
    const options = value.includes('T') ? ({ hour: 'numeric', minute: '2-digit' } as const) : { timeZone: 'UTC' };
    return new Date(value).toLocaleString(locale, { day: 'numeric', month: 'short', ...options });
  };
}
