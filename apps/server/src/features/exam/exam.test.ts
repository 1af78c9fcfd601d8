import { randomUUID } from 'node:crypto';
import { findExamQuestion, listRolePlays } from '@coach/content';
import { expect, it } from 'vitest';
import { createScriptedTranscriber } from '../../../dev/transcriber.fake';
import { signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { createFailingModel, createFakeModel } from '../../../test/fakes';
import { insertCharge, insertSubscription } from '../../../test/fixtures';
import { connectToSession } from '../../../test/liveClient';
import { ROLE_PLAY_CARD } from '../../../test/rolePlayCard';

const FULL_ANSWER = 'me llamo alex y tengo diecisiete años';
const createMock = () => ({ id: randomUUID(), mode: 'mock', examLevel: 'higher', localDate: '2027-03-01' });

async function startMock(answer, { usedSeconds = 0, attempt, ...overrides } = {}) {
  const server = await createTestServer({ transcriber: createScriptedTranscriber([answer]), ...overrides });
  const client = await signIn(server);
  const mock = { ...createMock(), ...attempt };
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
  const { client, socket, id } = await startMock(`${FULL_ANSWER} y tengo un bicicleta`, {
    attempt: { mode: 'single', contentId: 'exam-yourself-01' },
  });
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

it.each([
  ['mock', undefined, 12],
  ['rolePlay', listRolePlays()[0].id, 5],
])('gives no mark for one answer of a %s', async (mode, contentId, promptCount) => {
  const { client, socket, id } = await startMock(FULL_ANSWER, { attempt: { mode, contentId } });
  await socket.waitForTurns();
  const expected = { isComplete: false, estimatedMark: null, promptCount };

  expect(await client.getExamReport({ id, uiLang: 'en' })).toMatchObject({ ...expected, rolePlayMark: null });
  expect(await client.listExamAttempts()).toMatchObject([{ result: { ...expected, answerCount: 1 } }]);
});

it('records no score for one turn of a role-play', async () => {
  const attempt = { mode: 'rolePlay', contentId: listRolePlays()[0].id };
  const { client, socket, id } = await startMock('vi el anuncio sigue libre', { attempt });
  await socket.waitForTurns();

  await client.getExamReport({ id, uiLang: 'en' });

  expect((await client.sync({ cursor: 0, events: [] })).events.filter(({ score }) => score)).toEqual([]);
});

it('reports the follow-up question with its answer', async () => {
  const { client, socket, id } = await startMock('', {
    aiModel: createFakeModel('¿Te gusta tu nombre?'),
    transcriber: createScriptedTranscriber(['alex', 'sí mucho']),
  });
  await socket.waitForTurns();
  socket.sendAudio(2500, 5500);
  await socket.waitForTurns();

  const { answers } = await client.getExamReport({ id, uiLang: 'en' });

  expect(answers[0].turns.map(({ followUp }) => followUp)).toEqual([undefined, '¿Te gusta tu nombre?']);
});

it('marks a typed card on its own points', async () => {
  const { client, socket, id } = await startMock('perdí la maleta', {
    attempt: { mode: 'rolePlay', contentId: randomUUID(), card: ROLE_PLAY_CARD },
  });
  await socket.waitForTurns();

  expect(await client.getExamReport({ id, uiLang: 'en' })).toMatchObject({ isComplete: true, rolePlayMark: 30 });
});
