import { getHeadword, type MeaningLang, type Word } from '@coach/content';
import type { CardSource } from '@coach/domain';

/** A library item has its own card, and any other word becomes one of the learner's. */
export function getWordCardSource(word: Word, lang: MeaningLang, sentence?: string): CardSource {
  return 'id' in word
    ? { itemId: word.id, sentence }
    : { ownCard: { source: 'word', prompt: word[lang], es: getHeadword(word), note: sentence } };
}
