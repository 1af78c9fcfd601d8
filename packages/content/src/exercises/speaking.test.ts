import { LEVELS } from '@coach/domain';
import { describe, expect, it } from 'vitest';
import { createSeededRandom } from '../../test/random';
import { findItem } from '../items';
import { findItemSentence } from '../lessonScripts';
import { buildPath } from '../units';
import { judgeAnswer } from './judge';
import { buildLessonSteps } from './lessonSteps';
import { isExercise } from './run';
import { createDictation, createTranslation, toSpokenExercise } from './sentenceExercises';
import { buildSpeakRound, judgeSpeech } from './speaking';

const context = { lang: 'en', random: createSeededRandom(18) };
const path = LEVELS.flatMap((level) => buildPath(level, 'general', 'pt'));

it('makes at least 15% of the exercises of every lesson spoken', () => {
  const shares = path.map((lesson) => {
    const exercises = buildLessonSteps(lesson, { goal: 'general', mistakes: {} }, context).filter(isExercise);
    return exercises.filter(({ kind }) => kind === 'spoken').length / exercises.length;
  });

  expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.15);
});

it('takes digits in a dictation', () => {
  const exercise = createDictation({ es: 'Dos cafés, por favor.', en: 'Two coffees, please.' }, context);

  expect(judgeAnswer(exercise, '2 cafés por favor').isCorrect).toBe(true);
});

describe('judgeSpeech', () => {
  const exercise = toSpokenExercise(
    createTranslation({ es: 'Quiero un café.', en: 'I want a coffee.', alternatives: ['Me pone un café.'] }, context),
  );

  it('understands another accepted answer', () => {
    expect(judgeSpeech(exercise, 'me pone un café')).toMatchObject({ isUnderstood: true, missedSpans: [] });
  });

  it('shows the solution for speech that is not understood', () => {
    expect(judgeSpeech(exercise, 'me llamo ana')).toMatchObject({
      isUnderstood: false,
      expectedText: 'Quiero un café.',
    });
  });
});

describe('a Speak round', () => {
  const finishedLessons = path.slice(0, 4);

  it('starts with the sentence of the weakest item', () => {
    const lesson = finishedLessons.find(({ itemIds }) => itemIds.includes('cafe'));

    const [exercise] = buildSpeakRound({ weakItemIds: ['cafe'], finishedLessons }, context);

    expect(exercise.translatedPrompt).toBe(findItemSentence(lesson.id, findItem('cafe')).en);
  });

  it.each([
    ['a learner with cards', { weakItemIds: finishedLessons[0].itemIds, finishedLessons }],
    ['a new learner', { weakItemIds: [], finishedLessons: [], nextLesson: path[0] }],
  ])('has ten different sentences for %s', (_, source) => {
    expect(new Set(buildSpeakRound(source, context).map(({ solution }) => solution.es)).size).toBe(10);
  });
});
