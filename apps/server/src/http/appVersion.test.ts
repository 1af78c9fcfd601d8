import { createApiClient, endpoints } from '@coach/contract';
import { expect, it } from 'vitest';
import { countOutcomes } from '../../test/client';
import { createTestServer } from '../../test/createTestServer';

it.each([
  ['1.9.3', 'app_outdated'],
  ['1.10.0', 'ok'],
  ['2.0.0', 'ok'],
  [undefined, 'ok'],
])('answers app version %s with %s when the minimum is 1.10.0', async (appVersion, outcome) => {
  const server = await createTestServer({ settings: { minAppVersion: '1.10.0' } });
  const api = createApiClient({ apiUrl: server.url, fetch, appVersion });

  expect(await countOutcomes(1, () => api.call(endpoints.getLegalUrls, {}))).toEqual({ [outcome]: 1 });
});
