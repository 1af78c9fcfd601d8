import { expect, it } from 'vitest';
import { seedDemoClass } from './seedClass';
import { createTestServer } from '../test/createTestServer';

it('seeds the demo class once', async () => {
  const server = await createTestServer();
  const { code } = await seedDemoClass(server);

  expect(await seedDemoClass(server)).toMatchObject({ code, memberCount: 6 });
});
