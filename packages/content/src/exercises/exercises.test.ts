import { TENSES } from '@coach/spanish';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createContext } from '../../test/random';
import { findItem, listAllItems } from '../items';
import { listWordPacks } from '../wordPacks';
import { listSenses } from '../meanings';
import { selectGameItems } from './arcade';
import { buildDrill, createConjugationChoice, listVerbSet } from './drill';
import { buildQuiz } from './coachContext';
import { createMeaningChoice, createTypedExercise } from './itemExercises';
import { buildAnswerDrafts, judgeAnswer } from './judge';
import { buildLessonSteps } from './lessonSteps';
import { advanceRun, getRunScore, startRun } from './run';

describe('item exercises', () => {
  it('never offer two options that share a sense', () => {
    const property = fc.property(
      fc.constantFrom(...listAllItems()),
      fc.constantFrom('en', 'pt'),
      fc.nat(),
      (item, lang, seed) => {
        const { options } = createMeaningChoice(item, createContext(lang, seed));
        const senses = options.flatMap((option) => [...new Set(listSenses(option))]);
        return options.length === 4 && new Set(senses).size === senses.length;
      },
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it.each([
    ['coche', true],
    [' El coche. ', true],
    ['carro', true],
    ['un coche', true],
    ['la coche', false],
  ])('judge "%s" for "car" as %s', (answer, expected) => {
    expect(judgeAnswer(createTypedExercise(findItem('coche'), createContext()), answer).isCorrect).toBe(expected);
  });

  it.each([
    ['el/la estudiante', true],
    ['la alumna', true],
    ['la alumno', false],
  ])('judge "%s" for "student" as %s', (answer, expected) => {
    expect(judgeAnswer(createTypedExercise(findItem('estudiante'), createContext()), answer).isCorrect).toBe(expected);
  });
});

it.each([
  ['amigo', 'amiga', true],
  ['tras', 'detrás de', true],
  ['saber', 'conocer', false],
])('judges the item %s typed as "%s" as %s', (itemId, answer, expected) => {
  expect(judgeAnswer(createTypedExercise(findItem(itemId), createContext()), answer).isCorrect).toBe(expected);
});

it('dictates a word that a Portuguese speaker could copy', () => {
  expect(createTypedExercise(findItem('casa'), createContext('pt'))).toMatchObject({
    audioPrompt: 'la casa',
    instruction: 'reproduce',
  });
});

describe('a word pack', () => {
  const steps = buildLessonSteps(listWordPacks('A1')[5], { goal: 'general', mistakes: {} }, createContext());

  it('introduces each item before it asks about it', () => {
    expect(
      steps.filter(({ itemId }) => itemId && steps.find((step) => step.itemId === itemId).kind !== 'item'),
    ).toEqual([]);
  });

  it('has varied exercises', () => {
    expect(steps.map(({ instruction }) => instruction)).toEqual(
      expect.arrayContaining(['chooseMeaning', 'chooseHeard', 'typeSpanish', 'buildSentence', 'fillGap']),
    );
  });
});

describe('a run', () => {
  const run = startRun([...'abcde'].map((es) => ({ solution: { es } })));

  it('repeats an incorrect exercise three steps later', () => {
    expect(advanceRun(run, false).steps.map(({ solution }) => solution.es)).toEqual([...'abcdae']);
  });

  it('counts the correct answers since the last incorrect one', () => {
    expect([true, false, true, true].reduce(advanceRun, run).correctStreak).toBe(2);
  });

  it('scores first attempts only', () => {
    expect(getRunScore([false, true, true, true, true, true].reduce(advanceRun, run))).toBe(80);
  });
});

describe('a drill', () => {
  const createExercise = (infinitive, tense, person) =>
    buildDrill({ infinitives: [infinitive], tenses: [tense], showsVos: false, exerciseCount: 6 }, createContext()).find(
      ({ conjugation }) => conjugation.person === person,
    );

  it.each([
    ['habló', true],
    ['Ella habló', true],
    ['yo habló', false],
    ['hablo', false],
  ])('judges "%s" for habló as %s', (answer, expected) => {
    expect(judgeAnswer(createExercise('hablar', 'preterite', '3s'), answer).isCorrect).toBe(expected);
  });

  it('counts an incorrect answer, with its subject, under the pattern of its diagnosis', () => {
    const exercise = createExercise('dormir', 'present', '1s');

    expect(buildAnswerDrafts(exercise, judgeAnswer(exercise, 'dormo'))).toEqual([
      { type: 'mistakeMade', pattern: 'verb.stem_change', text: 'yo dormo', correctedText: 'yo duermo' },
    ]);
  });

  it('repeats no cell when a verb is listed twice', () => {
    const options = { infinitives: ['hablar', 'hablar'], tenses: ['present'], showsVos: false, exerciseCount: 10 };

    expect(buildDrill(options, createContext())).toHaveLength(6);
  });

  it('leaves out a vulgar verb', () => {
    expect(
      buildDrill({ infinitives: ['joder'], tenses: ['present'], showsVos: false, exerciseCount: 6 }, createContext()),
    ).toEqual([]);
  });

  it('offers distinct options in a conjugation choice', () => {
    const property = fc.property(
      fc.constantFrom(...listVerbSet('irregular')),
      fc.constantFrom(...TENSES),
      fc.nat(),
      (infinitive, tense, seed) => {
        const options = createConjugationChoice(infinitive, [tense], createContext('en', seed))?.options ?? [];
        return new Set(options).size === options.length;
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

it('gives a game no items when the learner has seen too few', () => {
  expect(selectGameItems('match', listAllItems().slice(0, 7))).toEqual([]);
});

it('fills a quiz that has no subject with items of the level', () => {
  expect(buildQuiz({}, 'B1', 3, createContext()).map(({ itemId }) => findItem(itemId).level)).toEqual([
    'B1',
    'B1',
    'B1',
  ]);
});
