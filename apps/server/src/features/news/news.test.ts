import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createFakeModel } from '../../../test/fakes';
import { createLearner, createSchoolClass, insertSubscription } from '../../../test/fixtures';
import { refreshNewsJob } from './job';

const STORY = {
  url: 'https://example.com/1',
  source: 'Diario',
  title: 'Abre un museo',
  summary: 'Es una casa antigua.',
  publishedAt: new Date('2027-03-01T08:00:00Z'),
};
const feed = { name: 'working', fetchStories: async () => [STORY] };
const brokenFeed = { name: 'broken', fetchStories: () => Promise.reject(new Error('Status 500')) };

const createModel = (paragraph) =>
  createFakeModel('', { newsRetelling: { title: 'Un museo nuevo', paragraphs: [paragraph] } });

async function setUpNews(overrides = {}) {
  const server = await createTestServer({
    newsFeeds: [feed],
    aiModel: createModel('La casa es bonita.'),
    ...overrides,
  });
  const learner = await createLearner(server);
  await insertSubscription(server, learner.userId);
  await refreshNewsJob.run(server);
  return { server, learner, listStories: async () => (await learner.listNews({ level: 'A2' })).stories };
}

it('publishes a retelling with its source, date and link', async () => {
  const { listStories } = await setUpNews();

  expect(await listStories()).toMatchObject([
    {
      title: 'Un museo nuevo',
      paragraphs: ['La casa es bonita.'],
      source: 'Diario',
      url: STORY.url,
      publishedAt: '2027-03-01T08:00:00.000Z',
    },
  ]);
});

it("publishes the newspaper's own wording unchanged when the checker flags it", async () => {
  const newsFeeds = [{ name: 'sport', fetchStories: async () => [{ ...STORY, summary: 'Marca el punta.' }] }];

  const { listStories } = await setUpNews({ newsFeeds, aiModel: createModel('Hoy juega el punta.') });

  expect(await listStories()).toMatchObject([{ paragraphs: ['Hoy juega el punta.'] }]);
});

it('retells a story once for each level, however many runs overlap or follow', async () => {
  const server = await createTestServer({ newsFeeds: [feed], aiModel: createModel('Es una casa.') });

  await Promise.all([refreshNewsJob.run(server), refreshNewsJob.run(server)]);
  server.clock.advanceMinutes(60);
  await refreshNewsJob.run(server);

  expect(server.aiModel.requests.map(({ facts }) => facts.level).sort()).toEqual(['A1', 'A2', 'B1', 'B2']);
});

it('reads the other feeds when one is broken', async () => {
  const { listStories } = await setUpNews({ newsFeeds: [brokenFeed, feed] });

  expect(await listStories()).toHaveLength(1);
});

it('retells at the next run a story on which the model failed', async () => {
  const aiModel = Object.assign(createModel('Es una casa.'), { isFailing: true });
  const { server, listStories } = await setUpNews({ aiModel });
  aiModel.isFailing = false;
  server.clock.advanceMinutes(60);

  await refreshNewsJob.run(server);

  expect(await listStories()).toHaveLength(1);
});

it.each([
  ['has a grammar error', { aiModel: createModel('La casa es bonito.') }],
  ['is blank', { aiModel: createModel(' ') }],
  ['is unsafe', { safetyModel: createFakeModel('', { safetyVerdict: { isSafe: false } }) }],
  ['could not be checked', { grammarChecker: { checkText: () => Promise.reject(new Error('Failed')) } }],
])('withholds a retelling that %s', async (_, overrides) => {
  const { listStories } = await setUpNews(overrides);

  expect(await listStories()).toEqual([]);
});

it('refuses the free plan', async () => {
  const learner = await createLearner(await createTestServer());

  await expect(learner.listNews({ level: 'A2' })).rejects.toThrow('plan_required');
});

it('refuses a premium learner in school mode', async () => {
  const { server, learner, listStories } = await setUpNews();

  await learner.joinClass({ code: (await createSchoolClass(server)).code, displayName: 'Student 1' });

  await expect(listStories()).rejects.toThrow('school_mode');
});
