import { countForms, identifyForms, summarizeVocabulary, type VocabularySummary, type WordCount } from '@coach/content';
import { KNOWN_INTERVAL_DAYS } from '@coach/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { removeArticle } from '@/common/cards/removeArticle';
import { useToday } from '@/device/useToday';
import { listCardSummaries, type CardSummary } from '@/store/cards';
import { useLearnerStore } from '@/store/useDocument';
import { useProfile } from '@/store/useProgress';

/** About a frame's worth of lookups. */
const BATCH_FORM_COUNT = 100;

/** Yields between batches, so that a long text scrolls while its words are looked up. */
async function countWords(text: string, signal: AbortSignal): Promise<WordCount[]> {
  const formCounts = countForms(text);
  const wordCounts: WordCount[] = [];
  for (let index = 0; index < formCounts.length && !signal.aborted; index += BATCH_FORM_COUNT) {
    await new Promise((resolve) => setTimeout(resolve));
    wordCounts.push(...identifyForms(text, formCounts.slice(index, index + BATCH_FORM_COUNT)));
  }
  return wordCounts;
}

function collectKeys(cards: CardSummary[]): Set<string> {
  return new Set(cards.map(({ id, es }) => (es === null ? id : removeArticle(es.toLowerCase()))));
}

/** Undefined while it is computed. It does not follow the cards, so a word that is added stays in the list. */
export function useVocabularySummary(textId: string, text: string): VocabularySummary | undefined {
  const store = useLearnerStore();
  const { level } = useProfile();
  const today = useToday();
  const { data: wordCounts } = useQuery({
    queryKey: ['wordCounts', textId],
    queryFn: ({ signal }) => countWords(text, signal),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return useMemo(() => {
    if (!wordCounts) return undefined;
    const cards = listCardSummaries(store, today);
    const knownKeys = collectKeys(cards.filter(({ intervalDays }) => intervalDays >= KNOWN_INTERVAL_DAYS));
    return summarizeVocabulary(text, wordCounts, { level, knownKeys, reviewedKeys: collectKeys(cards) });
  }, [store, text, wordCounts, level, today]);
}
