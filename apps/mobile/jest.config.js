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

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  };
}

// The acceptance checks run for both platforms. The other tests have no platform branch and run once.
module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/(src|test)/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/test/acceptance/*.test.tsx']),
  ],
  // Jest's default leaves one core idle. Each worker starts a server.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker's heap grows with each test file, and a large one cannot exit within Jest's 500 ms.
  workerIdleMemoryLimit: '800MB',
  // On a cold cache, a worker's first test also compiles the app.
  testTimeout: 240_000,
};
