import { ApiError, APP_VERSION_HEADER } from '@coach/contract';
import type { FastifyInstance } from 'fastify';

const versionCollator = new Intl.Collator('en', { numeric: true });

/** A request with no version, such as one from the studio or a store, passes. */
export function addAppVersionCheck(server: FastifyInstance, minAppVersion: string | undefined): void {
  if (!minAppVersion) return;
  server.addHook('onRequest', async ({ headers }) => {
    const appVersion = headers[APP_VERSION_HEADER];
    if (typeof appVersion === 'string' && versionCollator.compare(appVersion, minAppVersion) < 0) {
      throw new ApiError('app_outdated', `${APP_VERSION_HEADER} must be at least ${minAppVersion}`);
    }
  });
}
