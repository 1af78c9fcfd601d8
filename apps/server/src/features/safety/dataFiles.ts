import type { UiLang } from '@coach/domain';

export function getDataUrl(language: UiLang, fileName: string): URL {
  return new URL(`data/${language}/${fileName}.txt`, import.meta.url);
}
