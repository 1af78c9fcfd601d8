import { getMeaningLang, type MeaningLang } from '@coach/content';
import type { UiLang } from '@coach/domain';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { createI18n } from './createI18n';

/** Endonyms, which are the same in every interface language. */
export const LANGUAGE_NAMES: Record<UiLang, string> = { en: 'English', es: 'Español', pt: 'Português' };

export function LanguageProvider({ uiLang, children }: PropsWithChildren<{ uiLang: UiLang }>): ReactElement {
  const i18n = useMemo(() => createI18n(uiLang), [uiLang]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function useUiLang(): UiLang {
  return useTranslation().i18n.language as UiLang;
}

/** The language in which Spanish is translated. */
export function useMeaningLang(): MeaningLang {
  return getMeaningLang(useUiLang());
}
