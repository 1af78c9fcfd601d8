import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    // Test files share modules, so each worker loads the grammar checker once.
    isolate: false,
    // The default leaves one core unused, and these tests often wait for PostgreSQL.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'packages', include: ['packages/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/{server,studio}/**/*.test.ts', 'test/**/*.test.ts'],
          globalSetup: ['apps/server/test/globalSetup.ts', 'apps/studio/test/buildStudio.ts'],
        },
      },
    ],
  },
});
