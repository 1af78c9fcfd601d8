import { countDaysBetween, type Level, type LocalDate } from '@coach/domain';
import { listItems } from './items';
import type { Item } from './schemas';

/** A prime above any level's word count: successive days skip between topics, and every word comes before a repeat. */
const INDEX_STRIDE = 7919;

export function findWordOfTheDay(level: Level, date: LocalDate): Item | undefined {
  const words = listItems(level).filter(({ partOfSpeech }) => ['noun', 'verb', 'adjective'].includes(partOfSpeech));
  return words[(countDaysBetween('1970-01-01', date) * INDEX_STRIDE) % words.length];
}
