import { randomUUID } from 'node:crypto';
import { buildLessonSteps, buildPath, findItems } from '@coach/content';
import { listSkillTasks } from '@coach/content/skills';
import { applyProgressEvents, EMPTY_PROGRESS } from '@coach/domain';
import { describe, expect, it } from 'vitest';
import { createEvent } from '../../../../../packages/domain/test/events';
import { createChatMessage, signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { createFailingModel, createFakeModel } from '../../../test/fakes';

const createRequest = (kind, focus = { itemIds: ['perro'] }) => ({ id: randomUUID(), kind, focus, uiLang: 'en' });

describe('the coach sheet', () => {
  it('builds a quiz of three questions on the item with no model', async () => {
    const client = await signIn(await createTestServer({ aiModel: createFailingModel() }));

    const { questions } = await client.askCoach(createRequest('quiz'));

    expect(questions.map(({ answer }) => answer)).toEqual(['el perro', 'perro', 'dog']);
  });

  it("replaces an example that fails the checker with the course's", async () => {
    const client = await signIn(await createTestServer({ aiModel: createFakeModel('Mi perro es muy pequeña.') }));

    expect(await client.askCoach(createRequest('example'))).toEqual({ text: findItems(['perro'])[0].example.es });
  });

  it('charges a repeated request once', async () => {
    const client = await signIn(await createTestServer());
    const request = createRequest('tip');

    await client.askCoach(request);
    await client.askCoach(request);

    expect((await client.getEntitlements()).quotas.interactions.used).toBe(1);
  });
});

describe('a mistake made in chat, in writing and in a drill', () => {
  async function createLearner() {
    const server = await createTestServer();
    const client = await signIn(server);
    const taskId = listSkillTasks('A1').find(({ type }) => type === 'writing').id;
    const drillMistake = createEvent('2027-03-01', {
      type: 'mistakeMade',
      pattern: 'muy_mucho',
      text: 'mucho bien',
      correctedText: 'muy bien',
    });
    await client.sendChatMessage(createChatMessage('Mi hermano es mucho alto. Tengo un bicicleta.'));
    await client.submitWriting({ ...createChatMessage('La sopa está mucho caliente.'), taskId });
    await client.sync({ cursor: 0, events: [drillMistake] });
    return { server, client };
  }

  async function getPromptMistakes({ server, client }) {
    await client.sendChatMessage(createChatMessage('Hola.'));
    return server.aiModel.requests.findLast(({ task }) => task === 'chat').facts.learner.topMistakes;
  }

  it('goes first in the next prompt', async () => {
    expect((await getPromptMistakes(await createLearner()))[0]).toEqual({ pattern: 'muy_mucho', count: 3 });
  });

  it('goes first in the next quiz', async () => {
    const { client } = await createLearner();

    expect((await client.askCoach(createRequest('quiz'))).questions[0].pattern).toBe('muy_mucho');
  });

  it('goes first in the next lesson', async () => {
    const { client } = await createLearner();
    const { mistakes } = applyProgressEvents(EMPTY_PROGRESS, (await client.sync({ cursor: 0, events: [] })).events);

    const [firstStep] = buildLessonSteps(
      buildPath('A1', 'general')[0],
      { goal: 'general', mistakes },
      { lang: 'en', random: () => 0.5 },
    );

    expect(firstStep.pattern).toBe('muy_mucho');
  });

  it('leaves the prompt when it is resolved', async () => {
    const learner = await createLearner();
    const dates = ['2027-03-02', '2027-03-02', '2027-03-02', '2027-03-03', '2027-03-03'];

    await learner.client.sync({
      cursor: 0,
      events: dates.map((date) => createEvent(date, { type: 'patternAnsweredCorrectly', pattern: 'muy_mucho' })),
    });

    expect(await getPromptMistakes(learner)).toEqual([{ pattern: 'agreement.gender', count: 1 }]);
  });
});
