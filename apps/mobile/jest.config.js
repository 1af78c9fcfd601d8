const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'tinybase',
  '@noble',
  'ofetch',
  'p-limit',
  'yocto-queue',
];

/** SWC compiles the app and React Native in seconds. On a cold cache, Babel takes a minute in each worker. */
function createTransformer(platform, parser) {
  const transform = {
    react: { runtime: 'automatic' },
    // React Native declares class fields for their types alone.
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
  };
  // As with Metro's inline requires, a module is evaluated where it is first used.
  const lazy = { patterns: ['.*'] };
  return ['@swc/jest', { jsc: { parser, transform }, module: { lazy }, sourceMaps: true, inputSourceMap: false }];
}

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Each read of a global crosses into Node's native code in Jest's sandbox. These are read in the hottest loops.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    // The first match applies. The second pattern is the preset's, so it replaces babel-jest.
    transform: {
      '\\.(mjs|jsx?)$': createTransformer(platform, { syntax: 'flow', jsx: true, enums: true, components: true }),
      '\\.[jt]sx?$': createTransformer(platform, { syntax: 'typescript' }),
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  };
}

// The acceptance checks run for both platforms. The other tests have no platform branch and run once.
module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/(src|test)/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/test/acceptance/*.test.tsx']),
  ],
  globalSetup: '<rootDir>/test/globalSetup.js',
  globalTeardown: '<rootDir>/test/globalTeardown.js',
  // npm test runs Vitest at the same time, and the two share the cores and PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism(), 3),
  // The longest tests play a whole lesson or mock exam, and a busy machine is several times slower.
  testTimeout: 240_000,
};
