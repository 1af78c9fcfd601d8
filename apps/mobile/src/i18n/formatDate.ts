import type { LocalDate, UiLang } from '@coach/domain';

const LOCALES: Record<UiLang, string> = { en: 'en-IE', es: 'es-ES', pt: 'pt-BR' };

export const SHORT_DATE_FORMAT: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'numeric' };

export function formatDate(
  date: LocalDate,
  uiLang: UiLang,
  options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'long' },
): string {
  return new Date(date).toLocaleDateString(LOCALES[uiLang], { ...options, timeZone: 'UTC' });
}
