import { findWordOfTheDay, getHeadword, type MeaningLang } from '@coach/content';
import { addLocalDays, type Level, type LocalDate } from '@coach/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/useDevice';
import { useToday } from '@/device/useToday';
import type { WidgetEntry } from '@/device/widget';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useProfile } from '@/store/useProgress';

const DAY_COUNT = 14;
/** The level's words are loaded only after Today has rendered. */
const UPDATE_DELAY_MS = 1500;

function listEntries(level: Level, today: LocalDate, lang: MeaningLang, title: string): WidgetEntry[] {
  const dates = Array.from({ length: DAY_COUNT }, (_, dayIndex) => addLocalDays(today, dayIndex));
  return dates.flatMap((date) => {
    const item = findWordOfTheDay(level, date);
    if (!item) return [];
    return {
      date,
      title,
      word: getHeadword(item),
      meaning: item[lang],
      example: item.example.es,
      href: `/item/${item.id}`,
    };
  });
}

export function useWidgetUpdates(): void {
  const { t } = useTranslation();
  const device = useDevice();
  const today = useToday();
  const lang = useMeaningLang();
  const { level } = useProfile();
  const title = t('settings.wordOfTheDay');

  useEffect(() => {
    const timer = setTimeout(() => {
      device
        .updateWidget(listEntries(level, today, lang, title))
        .catch((error: unknown) => console.warn('Updating the widget failed', error));
    }, UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device, level, today, lang, title]);
}
