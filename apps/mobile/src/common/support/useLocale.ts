import type { UiLang } from '@coach/domain';
import { useDevice } from '@/device/useDevice';
import { useUiLang } from '@/i18n/LanguageProvider';

export interface Locale {
  uiLang: UiLang;
  region: string | undefined;
}

/** What a request with the learner's own words sends, so that a support reply can name the right helpline. */
export function useLocale(): Locale {
  return { uiLang: useUiLang(), region: useDevice().getRegion() };
}
