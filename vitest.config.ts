import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  // The course and the dictionaries are megabytes of JSON, which are not worth parsing as JavaScript.
  json: { stringify: true, namedExports: false },
  test: {
    include: ['{packages,test}/**/*.test.ts', 'apps/{server,studio}/**/*.test.ts'],
    globalSetup: ['apps/server/test/globalSetup.ts', 'apps/studio/test/buildStudio.ts'],
    // Test files share modules, so each worker loads the grammar checker once.
    isolate: false,
    // These only end a hang. The fault simulation takes over a minute on a busy machine.
    testTimeout: 240_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
