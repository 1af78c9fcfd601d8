import { findItem, getHeadword } from '@coach/content';
import type { LocalDate } from '@coach/domain';
import { normalizeForSearch } from '@coach/spanish';
import { useMemo } from 'react';
import { useToday } from '@/device/useToday';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { listCardSummaries } from '@/store/cards';
import { useStoreQuery } from '@/store/useProgress';

export interface CardRow {
  id: string;
  es: string;
  prompt: string;
  dueDate: LocalDate;
}

/** The cards in review that have query on either side, the soonest due first. */
export function useCardRows(query: string): CardRow[] {
  const lang = useMeaningLang();
  const today = useToday();
  const cards = useStoreQuery('cards', (store) => listCardSummaries(store, today), today);
  const rows = useMemo(
    () =>
      cards.map(({ id, es, prompt, dueDate }) => {
        const item = es === null ? findItem(id) : undefined;
        return { id, dueDate, es: item ? getHeadword(item) : (es ?? id), prompt: item?.[lang] ?? prompt ?? '' };
      }),
    [cards, lang],
  );

  const term = normalizeForSearch(query);
  const isSearching = term !== '';
  const searchTexts = useMemo(
    () => (isSearching ? rows.map(({ es, prompt }) => normalizeForSearch(`${es} ${prompt}`)) : []),
    [rows, isSearching],
  );
  return useMemo(
    () => (term ? rows.filter((_, index) => searchTexts[index]?.includes(term)) : rows),
    [rows, searchTexts, term],
  );
}
