import { GOALS } from '@coach/domain';
import { describe, expect, it } from 'vitest';
import { getStory, listPathUnits } from '../src';
import { createVocabulary, listWords } from './vocabulary';

const STARTER_CHAPTER_COUNT = 10;

const starterChapters = getStory('A1').chapters.slice(0, STARTER_CHAPTER_COUNT);

/** A day is one lesson or one scene. A scene teaches no words. */
function createVocabularyForDay(dayNumber, goal, lang) {
  const lessonsByDay = listPathUnits('A1', goal, lang).flatMap(({ lessons }) => [
    ...lessons.map((lesson) => [lesson]),
    [],
  ]);
  const vocabulary = createVocabulary();
  lessonsByDay.slice(0, dayNumber).flat().forEach(vocabulary.addLesson);
  return vocabulary;
}

describe.each(starterChapters.map((chapter, index) => [index + 1, chapter]))(
  'the chapter of day %i',
  (dayNumber, { title, paragraphs, questions }) => {
    it('has 20 to 50 words', () => {
      const wordCount = paragraphs.flatMap(({ es }) => listWords(es)).length;

      expect(wordCount).toBeGreaterThanOrEqual(20);
      expect(wordCount).toBeLessThanOrEqual(50);
    });

    it.each([...GOALS.map((goal) => [goal, 'en']), ['general', 'pt']])(
      'uses only words taught by that day, on the %s path in %s',
      (goal, lang) => {
        const texts = [
          ...[title, ...paragraphs].map(({ es }) => es),
          ...questions.flatMap(({ prompt, answer, distractors }) => [prompt, answer, ...distractors]),
        ];

        expect(texts.flatMap(createVocabularyForDay(dayNumber, goal, lang).listUntaughtWords)).toEqual([]);
      },
    );
  },
);
