import { expect, it } from 'vitest';
import { createClassWithStudent } from '../../../test/classes';
import { createTestServer, setUpSharedServer } from '../../../test/createTestServer';
import { createLearner, insertSubscription } from '../../../test/fixtures';
import defaultAds from './defaultAds.json';
import { insertAd } from './queries';

const server = setUpSharedServer();

it('promotes Premium to a free learner by default', async () => {
  expect(await (await createLearner(server)).listAds()).toEqual(defaultAds);
});

it("replaces the defaults with the operator's ads", async () => {
  const ownServer = await createTestServer();
  const ad = { ...defaultAds[0], url: 'https://example.com/' };

  await insertAd(ownServer.database, ad);

  expect(await (await createLearner(ownServer)).listAds()).toEqual([ad]);
});

it('gives no ads on Premium', async () => {
  const learner = await createLearner(server);
  await insertSubscription(server, learner.userId);

  expect(await learner.listAds()).toEqual([]);
});

it('gives no ads in a class', async () => {
  const { student } = await createClassWithStudent(server);

  expect(await student.listAds()).toEqual([]);
});
