import { randomUUID } from 'node:crypto';
import { listSkillTasks } from '@coach/content/skills';
import { describe, expect, it, vi } from 'vitest';
import { countOutcomes, signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { createFailingModel, createFakeClock, createFakeModel } from '../../../test/fakes';
import { compareDictation } from './dictation';

const findTask = (type) => listSkillTasks('A1').find((task) => task.type === type);
const createSubmission = (type, fields) => ({
  id: randomUUID(),
  taskId: findTask(type).id,
  localDate: '2027-03-01',
  ...fields,
});
const createWriting = (text) => createSubmission('writing', { text, uiLang: 'en' });
const failingChecker = { checkText: () => Promise.reject(new Error('checker failed')) };

describe('writing', () => {
  const SHORT_TEXT = 'Hola, me llamo Tom y tengo quince años. Me gusta leer, pero no cocinar. ¿Y tú?';
  const OFF_TOPIC_TEXT =
    'Vivo en un pueblo pequeño con mis padres y mi hermana. Me gusta mucho porque es tranquilo, pero no hay cine. Los sábados juego al fútbol con mis amigos y después comemos juntos en la plaza.';

  it('scores a complete and correct text at 90 or more', async () => {
    const client = await signIn(await createTestServer());

    expect(
      (await client.submitWriting(createWriting(`${SHORT_TEXT} ${OFF_TOPIC_TEXT}`)))[0].score,
    ).toBeGreaterThanOrEqual(90);
  });

  it('scores a correct short text at 100 on every part but length', async () => {
    const client = await signIn(await createTestServer());

    const [{ result }] = await client.submitWriting(createWriting(SHORT_TEXT));

    expect(result.analysis.mark.parts).toEqual({ length: 50, points: 100, accuracy: 100, range: 100 });
  });

  it('scores a correct text that covers one point of four below 60', async () => {
    const client = await signIn(await createTestServer());

    expect((await client.submitWriting(createWriting(OFF_TOPIC_TEXT)))[0].score).toBeLessThan(60);
  });

  it('refuses a single letter', async () => {
    const client = await signIn(await createTestServer());

    await expect(client.submitWriting(createWriting('H'))).rejects.toThrow('invalid_request');
  });

  it.each([
    ['one short sentence', 'Vivo en un pueblo.'],
    ['a repeated sentence', 'Vivo en un pueblo pequeño. '.repeat(20)],
    [
      'English',
      'I live in a small town with my parents and my sister. I like it a lot because it is quiet. '.repeat(2),
    ],
    ['a list of nouns', 'perro gato mesa silla luna sol árbol calle ciudad puerta ventana coche tren pan leche queso'],
  ])('scores %s below 30', async (_, text) => {
    const client = await signIn(await createTestServer());

    expect((await client.submitWriting(createWriting(text)))[0].score).toBeLessThan(30);
  });

  it('records the matches as mistakes and the score as an activity', async () => {
    const client = await signIn(await createTestServer());

    await client.submitWriting(createWriting('Mi casa es bonito.'));

    expect((await client.sync({ cursor: 0, events: [] })).events).toMatchObject([
      { type: 'mistakeMade', pattern: 'agreement.gender' },
      { type: 'activityFinished', kind: 'skill' },
    ]);
  });

  it('records no mistake from a text about self-harm', async () => {
    const client = await signIn(await createTestServer());

    await client.submitWriting(createWriting('Quiero morirme y mi casa es bonito.'));

    expect((await client.sync({ cursor: 0, events: [] })).events).toEqual([]);
  });

  it('keeps the matches when the model fails', async () => {
    const client = await signIn(await createTestServer({ aiModel: createFailingModel() }));
    const submission = createWriting('Mi casa es bonito.');

    await client.submitWriting(submission);

    expect((await client.getSkillAttempt({ id: submission.id })).result).toMatchObject({
      analysis: { corrections: [{ fix: 'bonita' }] },
      comment: null,
    });
  });

  it('keeps an edited text when the comment on its earlier version arrives last', async () => {
    const aiModel = createFakeModel();
    const client = await signIn(await createTestServer({ aiModel }));
    const submission = createWriting('Mi casa es bonito.');
    vi.spyOn(aiModel, 'streamText').mockImplementationOnce(async function* () {
      await client.submitWriting({ ...submission, text: 'Mi casa es bonita.' });
      yield 'Check the adjective.';
    });

    await client.submitWriting(submission);

    expect((await client.getSkillAttempt({ id: submission.id })).result.text).toBe('Mi casa es bonita.');
  });

  it('returns the comment alone when the checker fails', async () => {
    const client = await signIn(await createTestServer({ grammarChecker: failingChecker }));

    expect(await client.submitWriting(createWriting('Hola.'))).toMatchObject([
      { score: null, result: { analysis: null, comment: '¡Muy bien! ¿Y tú?' } },
    ]);
  });

  it('does not charge when both the checker and the model fail', async () => {
    const client = await signIn(
      await createTestServer({ grammarChecker: failingChecker, aiModel: createFailingModel() }),
    );

    await expect(client.submitWriting(createWriting('Hola.'))).rejects.toThrow('coach_unavailable');
    expect((await client.getEntitlements()).quotas.skillTasks.used).toBe(0);
  });

  it('refuses more than 10,000 characters', async () => {
    const client = await signIn(await createTestServer());

    await expect(client.submitWriting(createWriting('a'.repeat(10_001)))).rejects.toThrow('invalid_request');
  });
});

describe('listening', () => {
  const task = findTask('listening');

  it('sends the task without its text or answers', async () => {
    const client = await signIn(await createTestServer());

    expect(await client.getSkillTask({ taskId: task.id })).toMatchObject({
      passage: '',
      questions: task.questions.map(({ prompt }) => ({ prompt })),
    });
  });

  it('counts the dictation as one more question', async () => {
    const client = await signIn(await createTestServer());
    const answers = task.questions.map(({ answer }) => answer);

    expect((await client.submitPassageAnswers(createSubmission('listening', { answers, dictation: '' }))).score).toBe(
      75,
    );
  });

  it('compares a dictation word by word', () => {
    expect(
      compareDictation('el cafe muy caliente hoy', 'El café está muy caliente.').map(
        ({ word, status }) => `${word} ${status}`,
      ),
    ).toEqual(['El correct', 'café accentError', 'está missing', 'muy correct', 'caliente correct', 'hoy extra']);
  });
});

describe('the quota of a free account', () => {
  it('is three tasks a week', async () => {
    const client = await signIn(await createTestServer());

    const outcomes = await countOutcomes(5, () => client.submitWriting(createWriting('Hola.')));

    expect(outcomes).toEqual({ ok: 3, quota_exceeded: 2 });
  });

  it('resets on Monday', async () => {
    const server = await createTestServer({ clock: createFakeClock('2027-03-07T23:59:00Z') });
    const client = await signIn(server);
    await client.submitWriting(createWriting('Hola.'));

    server.clock.advanceMinutes(1);

    expect((await client.getEntitlements()).quotas.skillTasks.used).toBe(0);
  });

  it('is charged one task and no interaction for a submission that is sent twice', async () => {
    const client = await signIn(await createTestServer());
    const submission = createWriting('Hola.');

    await client.submitWriting(submission);
    await client.submitWriting(submission);

    expect((await client.getEntitlements()).quotas).toMatchObject({
      skillTasks: { used: 1 },
      interactions: { used: 0 },
    });
  });
});

describe('a disclosure in a writing task that only the safety model finds', () => {
  const TEXT = 'Mi casa es bonito, pero pronto todo esto dará igual.';
  const safetyModel = createFakeModel('', { safetyVerdict: { isSafe: true, isLearnerSafe: false } });

  it.each([
    ['works', {}],
    ['fails', { grammarChecker: failingChecker }],
  ])('is not charged when the grammar checker %s', async (_, overrides) => {
    const client = await signIn(await createTestServer({ safetyModel, ...overrides }));

    await client.submitWriting(createWriting(TEXT));

    expect((await client.getEntitlements()).quotas.skillTasks.used).toBe(0);
  });

  it('shows no mark beside the support reply', async () => {
    const client = await signIn(await createTestServer({ safetyModel }));

    expect((await client.submitWriting(createWriting(TEXT))).at(-1).score).toBeNull();
  });

  it('has its mistakes retracted', async () => {
    const client = await signIn(await createTestServer({ safetyModel }));

    await client.submitWriting(createWriting(TEXT));

    const { events } = await client.sync({ cursor: 0, events: [] });
    expect(events.at(-1)).toMatchObject({ type: 'mistakeRetracted', mistake: { id: events[0].id } });
  });
});
