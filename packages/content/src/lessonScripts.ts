import a1 from '../data/course/lessons/a1.json';
import a2 from '../data/course/lessons/a2.json';
import b1 from '../data/course/lessons/b1.json';
import b2 from '../data/course/lessons/b2.json';
import type { LessonScript, LessonSentence } from './courseSchemas';
import { inflectLike } from './judging/inflection';
import { splitWords } from './judging/words';
import { createLevelData } from './levelData';
import type { Item } from './schemas';

export const { listByLevel: listLessonScripts, findById: findLessonScript } = createLevelData<LessonScript>({
  A1: () => a1,
  A2: () => a2,
  B1: () => b1,
  B2: () => b2,
});

/** The first sentence of the lesson that has every word of item, in any form. */
export function findItemSentence(lessonId: string, item: Item): LessonSentence | undefined {
  const sentences = findLessonScript(lessonId)?.sentences ?? [];
  const lemmas = splitWords(item.es);
  const sentenceWords = sentences.map(({ es }) => splitWords(es));
  const findSentence = (isFormOf: (word: string, lemma: string) => boolean): LessonSentence | undefined =>
    sentences.find((_, index) => lemmas.every((lemma) => sentenceWords[index]?.some((word) => isFormOf(word, lemma))));
  const isInflection = (word: string, lemma: string): boolean => inflectLike(word, lemma, lemma) !== undefined;
  // Analyzing a word is slow, so the likelier words are tried first.
  return (
    findSentence((word, lemma) => word === lemma) ??
    findSentence((word, lemma) => word[0] === lemma[0] && isInflection(word, lemma)) ??
    findSentence(isInflection)
  );
}
