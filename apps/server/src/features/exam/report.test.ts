import { listExamQuestions, listRolePlays, planMock } from '@coach/content';
import { applyFixes } from '@coach/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSeededRandom } from '../../../../../packages/content/test/random';
import { checker } from '../../../../../packages/grammar/test/correctText';
import { scoreAnswers } from '../../../test/examTranscript';

const dependencies = { grammarChecker: checker };
const questions = planMock('higher', [], createSeededRandom());

const toSpeech = (text) =>
  text
    .toLowerCase()
    .match(/\p{L}+/gu)
    .join(' ');
const getPlainAnswer = ({ sampleAnswer }) => toSpeech(sampleAnswer).split(' ', 14).join(' ');
const scoreMock = (getAnswer) =>
  scoreAnswers(
    dependencies,
    questions.map((question) => ({ questionId: question.id, text: getAnswer(question) })),
  );
const getAccuracy = ({ criteria }) => criteria.find(({ name }) => name === 'accuracy').score;

it.each([
  ['silence', () => ''],
  [
    'English',
    ({ en }) => toSpeech(`well I think that you are asking me ${en} and I do not know what to say about that`),
  ],
  ['one-word answers', ({ keywords }) => keywords[0]],
  ['one sentence repeated', () => 'me gusta mucho jugar al fútbol con mis amigos '.repeat(5).trim()],
  [
    'one learned passage for every question',
    () => toSpeech(`${questions[4].sampleAnswer} ${questions[11].sampleAnswer}`),
  ],
])('marks %s below plain relevant answers', async (_, getAnswer) => {
  expect((await scoreMock(getAnswer)).estimatedMark).toBeLessThan((await scoreMock(getPlainAnswer)).estimatedMark - 15);
});

it('gives the same report for the same answers', async () => {
  expect(await scoreMock(getPlainAnswer)).toEqual(await scoreMock(getPlainAnswer));
});

it('never lowers accuracy when an error is fixed', async () => {
  const errors = [
    'tengo un bicicleta',
    'soy quince años',
    'me gusta los gatos',
    'voy a el parque',
    'quiero un otro café',
    'tengo que estudio',
  ];
  const property = fc.asyncProperty(
    fc.constantFrom(...listExamQuestions()),
    fc.subarray(errors, { minLength: 1 }),
    async (question, addedErrors) => {
      const text = [getPlainAnswer(question), ...addedErrors].join(' y ');
      const report = await scoreAnswers(dependencies, [{ questionId: question.id, text }]);
      const fixedText = applyFixes(text, report.answers[0].turns[0].corrections.slice(-1));

      expect(
        getAccuracy(await scoreAnswers(dependencies, [{ questionId: question.id, text: fixedText }])),
      ).toBeGreaterThanOrEqual(getAccuracy(report));
    },
  );

  await fc.assert(property, { seed: 1 });
});

it('names the time frame that was asked for and not used', async () => {
  const questionId = listExamQuestions().find(({ timeFrame }) => timeFrame === 'past').id;

  const { tips } = await scoreAnswers(dependencies, [{ questionId, text: toSpeech(questions[0].sampleAnswer) }]);

  expect(tips).toContainEqual(expect.objectContaining({ criterion: 'tenses', timeFrame: 'past' }));
});

it('orders three tips by the marks at stake', async () => {
  const marks = (await scoreMock(getPlainAnswer)).tips.map(({ marksAtStake }) => marksAtStake);

  expect(marks).toHaveLength(3);
  expect(marks).toEqual(marks.toSorted((a, b) => b - a));
});

it.each([
  ['its sample answer', listRolePlays()[0].turns[0].sampleAnswer, 30],
  ['a denial of its points', 'no he visto el anuncio y no quiero una habitación libre', 0],
  ['an unrelated answer', 'me gusta el chocolate', 0],
])('marks a role-play turn with %s', async (_, answer, expected) => {
  expect(
    (await scoreAnswers(dependencies, [{ rolePlayId: listRolePlays()[0].id, turnIndex: 0, text: toSpeech(answer) }]))
      .rolePlayMark,
  ).toBe(expected);
});

it('leaves a disclosure of self-harm out of the report, which a teacher can read', async () => {
  const report = await scoreAnswers(dependencies, [{ questionId: questions[0].id, text: 'a veces quiero morirme' }]);

  expect(report.answers).toEqual([]);
});

describe('an answer too short to measure fluency', () => {
  const text = 'me llamo alex y tengo diecisiete años y mi cumpleaños es en mayo';
  const scoreAnswer = () => scoreAnswers(dependencies, [{ questionId: questions[0].id, text }], 'ordinary');

  it('has no fluency score or tip', async () => {
    const { criteria, tips } = await scoreAnswer();

    expect([...criteria.map(({ name }) => name), ...tips.map(({ criterion }) => criterion)]).not.toContain('fluency');
  });

  it('is marked on the other four criteria', async () => {
    const { criteria, estimatedMark } = await scoreAnswer();
    const [communication, vocabulary, accuracy, tenses] = criteria.map(({ score }) => score);

    expect(estimatedMark).toBe(Math.round((30 * communication + 15 * vocabulary + 20 * accuracy + 15 * tenses) / 80));
  });
});
