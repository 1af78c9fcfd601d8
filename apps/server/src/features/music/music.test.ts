import { listSongs } from '@coach/content/songs';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createLearner, createSchoolClass, createStudent, insertSubscription } from '../../../test/fixtures';

it('refuses the free plan', async () => {
  const learner = await createLearner(await createTestServer());

  await expect(learner.listSongs()).rejects.toThrow('plan_required');
});

it('gives a premium learner in school mode only the suitable songs', async () => {
  const server = await createTestServer();
  const student = await createStudent(server, (await createSchoolClass(server)).code);
  await insertSubscription(server, student.userId);

  expect(await student.listSongs()).toEqual(listSongs().filter(({ isSchoolSuitable }) => isSchoolSuitable));
});
