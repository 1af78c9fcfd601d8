import { applyProgressEvents, EMPTY_PROGRESS } from '@coach/domain';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { checker } from '../../../grammar/test/correctText';
import { createEvent } from '../../../domain/test/events';
import { listClauseForms } from '../cues';
import { topAnswerSchema } from '../speakingSchemas';
import { findExamQuestion, listExamQuestions, listMainQuestions, listRolePlays, listTopAnswers } from './bank';
import { ANSWER_CHECKS, buildChecklist } from './checklist';
import { conveysPoint, findPointExample, getPromptScript } from './prompts';
import { computeTopicReadiness, findNextTopicStep, listExamParts } from './readiness';
import { buildTypedRolePlay } from './typedRolePlay';

describe('the top answers', () => {
  const answers = listTopAnswers().map((answer) => ({
    ...answer,
    ...buildChecklist(answer.text, findExamQuestion(answer.questionId).timeFrame, 'higher'),
  }));
  const listFailingIds = (isValid) => answers.filter((answer) => !isValid(answer)).map(({ questionId }) => questionId);

  it('match their schema', () => {
    expect(v.safeParse(v.array(topAnswerSchema), listTopAnswers()).issues).toBeUndefined();
  });

  it('cover 20 topics in four time frames', () => {
    expect(new Set(listMainQuestions().map(({ topic, timeFrame }) => `${topic} ${timeFrame}`)).size).toBe(80);
  });

  it('have 70 to 100 words', () => {
    expect(listFailingIds(({ wordCount }) => wordCount >= 70 && wordCount <= 100)).toEqual([]);
  });

  it.each(ANSWER_CHECKS)('pass the %s check', (check) => {
    expect(listFailingIds(({ passedChecks }) => passedChecks.includes(check))).toEqual([]);
  });

  it('have each highlighted phrase exactly once', () => {
    expect(
      listFailingIds(({ text, highlights }) => highlights.every(({ phrase }) => text.split(phrase).length === 2)),
    ).toEqual([]);
  });

  it('pass the grammar checker', async () => {
    const results = await Promise.all(
      answers.map(({ text }) => checker.checkText(text, { uiLang: 'en', mode: 'writing' })),
    );

    expect(
      results.flatMap(({ matches }, index) => matches.map(({ message }) => `${answers[index].questionId}: ${message}`)),
    ).toEqual([]);
  });
});

describe('the checklist', () => {
  it.each([
    ['Ayer fui al cine.', 'past', true],
    ['He estado en Madrid.', 'past', true],
    ['Ayer jugamos al tenis.', 'past', true],
    ['Los lunes jugamos al tenis.', 'past', false],
    ['No me gusta el vino.', 'past', false],
    ['Voy a estudiar.', 'future', true],
    ['Voy a Cork.', 'future', false],
    ['Viviría en Cádiz.', 'conditional', true],
    ['Es una persona seria.', 'conditional', false],
  ])('finds "%s" in the %s: %s', (text, timeFrame, expected) => {
    expect(buildChecklist(text, timeFrame, 'higher').passedChecks.includes('timeFrame')).toBe(expected);
  });

  it.each([
    ['Para mí, es genial.', ['opinion']],
    ['Cocino para mi madre.', []],
    ['Corro porque es sano.', ['reason']],
    ['Es caro, pero bonito, pero viejo.', []],
    ['Es caro, pero bonito. Además, es nuevo.', ['connectors']],
  ])('passes "%s" on %j', (text, expected) => {
    expect(buildChecklist(text, 'future', 'higher').passedChecks).toEqual(expected);
  });
});

describe('a typed card', () => {
  const listPoints = (answer, instruction = 'Say it.') =>
    buildTypedRolePlay('id', {
      title: 'Card',
      setting: '',
      unseenQuestions: '',
      turns: [{ examiner: 'Hola.', instruction, answer }],
    }).turns[0].points;

  it.each([
    ['He perdido mi maleta en el aeropuerto.', 'perdí la maleta en el aeropuerto', true],
    ['He perdido mi maleta en el aeropuerto.', 'no he perdido mi maleta en el aeropuerto', false],
    ['He perdido mi maleta en el aeropuerto.', 'me gusta el aeropuerto', false],
    ['No tengo seguro.', 'tengo seguro', false],
    ['Me quedo 6 noches.', 'voy a quedarme seis noches', true],
  ])('with the answer "%s" takes "%s" as conveyed: %s', (answer, transcript, expected) => {
    expect(conveysPoint(listClauseForms(transcript), listPoints(answer)[0])).toBe(expected);
  });

  it('accepts its own answer', () => {
    const property = fc.property(fc.constantFrom(...listExamQuestions()), ({ sampleAnswer }) =>
      conveysPoint(listClauseForms(sampleAnswer), listPoints(sampleAnswer)[0]),
    );

    fc.assert(property, { seed: 1 });
  });

  it('makes a point of each line', () => {
    expect(listPoints('Buenos días.\n¿Cuánto cuesta?', 'Greet her.\nAsk the price.')).toMatchObject([
      { instruction: { en: 'Greet her.' } },
      { instruction: { en: 'Ask the price.' } },
    ]);
  });
});

it('conveys every point of a role-play with its sample answer, spoken with no punctuation', () => {
  const missedPoints = listRolePlays()
    .flatMap(({ turns }) => turns)
    .flatMap(({ points, sampleAnswer }) =>
      points
        .filter((point) => !conveysPoint(listClauseForms(sampleAnswer.replace(/\p{P}/gu, '')), point))
        .map(({ instruction }) => `${instruction.en} <- ${sampleAnswer}`),
    );

  expect(missedPoints).toEqual([]);
});

it("gives the sample's own sentence for a point", () => {
  const script = getPromptScript({ rolePlayId: listRolePlays()[0].id, turnIndex: 0 });

  expect(findPointExample(script, 1)).toBe('¿La habitación sigue libre?');
});

describe('a topic', () => {
  const WRITTEN = { type: 'cardAdded', cardId: 'answer:exam-family-01' };
  const LEARNED = { type: 'examTextLearned', contentId: 'exam-family-01' };
  const SPOKEN = { type: 'activityFinished', kind: 'exam', contentId: 'exam-family-01' };
  const buildRecords = (drafts) =>
    applyProgressEvents(
      EMPTY_PROGRESS,
      drafts.map((draft) => createEvent('2027-01-11', draft)),
    ).examRecords;

  it.each([
    [{ written: 1, learned: 0, spoken: 0, percent: 8 }, [WRITTEN]],
    [{ written: 1, learned: 1, spoken: 1, percent: 25 }, [WRITTEN, LEARNED, SPOKEN]],
    [{ written: 0, learned: 0, spoken: 1, percent: 25 }, [{ ...SPOKEN, score: 70 }]],
  ])('has the readiness %j', (expected, drafts) => {
    expect(computeTopicReadiness('exam-family', buildRecords(drafts))).toEqual(expected);
  });

  it.each([
    ['learned', 'exam-family-01', [WRITTEN]],
    ['spoken', 'exam-family-01', [WRITTEN, LEARNED]],
    ['written', 'exam-family-02', [WRITTEN, LEARNED, SPOKEN]],
  ])('leads to the step %s of %s', (step, id, drafts) => {
    expect(findNextTopicStep('exam-family', buildRecords(drafts))).toMatchObject({ step, question: { id } });
  });

  it.each([
    [[], ['exam-family-01', 'exam-family-01']],
    [['2027-01-11'], ['exam-family-01', 'exam-family-02']],
    [[], ['exam-family-01', 'exam-family-02', 'mock']],
  ])('has the visits %j after %j', (expected, contentIds) => {
    const parts = listExamParts(buildRecords(contentIds.map((contentId) => ({ ...SPOKEN, contentId }))), []);

    expect(parts.find(({ task }) => task.id === 'exam-family').visitDates).toEqual(expected);
  });
});
