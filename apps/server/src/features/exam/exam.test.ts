import { randomUUID } from 'node:crypto';
import { findExamQuestion } from '@coach/content';
import { expect, it } from 'vitest';
import { createScriptedTranscriber } from '../../../dev/transcriber.fake';
import { signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { createFailingModel, createFakeModel } from '../../../test/fakes';
import { insertCharge, insertSubscription } from '../../../test/fixtures';
import { connectToSession } from '../../../test/liveClient';
import { findClarificationRequest } from './examiner';

const FULL_ANSWER = 'me llamo alex y tengo diecisiete años';
const createMock = () => ({ id: randomUUID(), mode: 'mock', examLevel: 'higher', localDate: '2027-03-01' });

async function startMock(answer, { usedSeconds = 0, ...overrides } = {}) {
  const server = await createTestServer({ transcriber: createScriptedTranscriber([answer]), ...overrides });
  const client = await signIn(server);
  const mock = createMock();
  await insertCharge(server, client.userId, 'liveSeconds', usedSeconds);
  const { prompts } = await client.createExamAttempt(mock);
  const socket = await connectToSession(server, client, mock.id);
  socket.sendAudio(2500, 5500);
  return { server, client, socket, prompts, id: mock.id, opener: findExamQuestion(prompts[0].questionId) };
}

const getReply = async ({ socket }) => (await socket.waitForTurns()).at(-1).text;

it.each([
  [12, 'topic'],
  [4, 'timeFrame'],
])('plans a mock with %i values of %s', async (expectedCount, field) => {
  const client = await signIn(await createTestServer());

  const { prompts } = await client.createExamAttempt({ ...createMock(), examLevel: 'ordinary' });

  expect(new Set(prompts.map(({ questionId }) => findExamQuestion(questionId)[field])).size).toBe(expectedCount);
});

it('repeats only the opener in the next mock', async () => {
  const client = await signIn(await createTestServer());

  const mocks = [await client.createExamAttempt(createMock()), await client.createExamAttempt(createMock())];

  expect(new Set(mocks.flatMap(({ prompts }) => prompts.map(({ questionId }) => questionId))).size).toBe(23);
});

it.each([
  ['puede repetir por favor', 'es'],
  ['lo siento no entiendo', 'rephrasing'],
])('answers "%s" with the question\'s %s', async (request, field) => {
  const mock = await startMock(request);

  expect(await getReply(mock)).toBe(mock.opener[field]);
});

it.each([
  ['podría usted repetirlo', 'repeat'],
  ['repita por favor', 'repeat'],
  ['perdón repetir la pregunta', 'repeat'],
  ['un poco más despacio por favor', 'repeat'],
  ['qué significa asignatura', 'rephrase'],
  ['me gustaría repetir el viaje', undefined],
  ['no quiero repetir curso', undefined],
  ['es un libro que significa mucho para mí', undefined],
])('reads "%s" as the clarification request %s', (text, expected) => {
  expect(findClarificationRequest(text)).toBe(expected);
});

it("asks the model's follow-up", async () => {
  expect(await getReply(await startMock('alex', { aiModel: createFakeModel('¿Te gusta tu nombre?') }))).toBe(
    '¿Te gusta tu nombre?',
  );
});

it.each([
  ['fails', createFailingModel()],
  ['corrects the candidate', createFakeModel('Se dice «me llamo». ¿Cuántos años tienes?')],
])('follows up from the question bank when the model %s', async (_, aiModel) => {
  const mock = await startMock('alex', { aiModel });

  expect(await getReply(mock)).toBe(mock.opener.followUps.at(-1).es);
});

it('resumes at the same question', async () => {
  const { server, client, socket, id, prompts } = await startMock(FULL_ANSWER);
  await socket.waitForTurns();
  socket.close();

  const { initialTurns } = await connectToSession(server, client, id);

  expect(initialTurns.map(({ text }) => text)).toEqual([prompts[0].text, FULL_ANSWER, prompts[1].text]);
});

it('reports the answers so far at 0 seconds, and resumes when there are seconds again', async () => {
  const { server, client, socket, id, prompts } = await startMock(FULL_ANSWER, { usedSeconds: 176 });
  await socket.waitForMessage({ type: 'ended', reason: 'quota' });

  expect(await client.getExamReport({ id, uiLang: 'en' })).toMatchObject({
    isComplete: false,
    answers: [{ turns: [{ text: FULL_ANSWER }] }],
  });
  await insertSubscription(server, client.userId);
  expect((await connectToSession(server, client, id)).initialTurns.at(-1).text).toBe(prompts[1].text);
});

it('removes a retracted correction from the mark and the mistake counts', async () => {
  const { client, socket, id } = await startMock(`${FULL_ANSWER} y tengo un bicicleta`);
  await socket.waitForTurns();
  const report = await client.getExamReport({ id, uiLang: 'en' });
  const [{ turnIndex, corrections }] = report.answers[0].turns;

  await client.retractExamCorrection({ id, turnIndex, start: corrections[0].start, uiLang: 'en' });

  expect((await client.getExamReport({ id, uiLang: 'en' })).estimatedMark).toBeGreaterThan(report.estimatedMark);
  expect((await client.sync({ cursor: 0, events: [] })).events.map(({ type }) => type)).toEqual([
    'mistakeMade',
    'activityFinished',
    'mistakeRetracted',
    'activityFinished',
  ]);
});
