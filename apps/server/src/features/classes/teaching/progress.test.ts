import { expect, it } from 'vitest';
import { createEvent } from '../../../../../../packages/domain/test/events';
import { createClassWithStudent } from '../../../../test/classes';
import { createChatMessage } from '../../../../test/client';
import { setUpSharedServer } from '../../../../test/createTestServer';

const server = setUpSharedServer();
const createActivity = (localDate) => createEvent(localDate, { type: 'activityFinished', kind: 'review' });

it.each([
  ['counts a date east of UTC', '2027-03-02', { streak: 3, lastActiveDate: '2027-03-02' }],
  ["ignores a date from a phone's incorrect clock", '2099-01-01', { streak: 2, lastActiveDate: '2027-03-01' }],
])('on 1 March %s', async (_, localDate, expected) => {
  const { teacher, student, key } = await createClassWithStudent(server);

  await student.sync({ cursor: 0, events: ['2027-02-28', '2027-03-01', localDate].map(createActivity) });

  expect((await teacher.getClassProgress(key)).students).toMatchObject([expected]);
});

it.each(['getClass', 'getClassProgress', 'exportAccount'])('gives the teacher no chat text in %s', async (name) => {
  const { teacher, student, key } = await createClassWithStudent(server);

  await student.sendChatMessage(createChatMessage('Tengo un bicicleta.'));

  expect(JSON.stringify(await teacher[name](key))).not.toContain('bicicleta');
});
