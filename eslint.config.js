import { builtinModules } from 'node:module';
import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

const NO_STAND_INS = { regex: '(^|/)(dev|test|benchmarks)/', message: 'Source must not import from dev/ or test/.' };
const NO_OTHER_WORKSPACE_PATHS = {
  regex: '^@coach/(mobile|server|studio)|^\\..*/(apps|packages|src)(/|$)',
  message: 'Import a package by its name. Nothing imports an app.',
};
const NO_PARENT_PATHS = { regex: '^\\.\\./', message: 'Import from another directory through @/.' };
const NO_SERVER_MODULES = {
  regex: `^(@coach/grammar|node:.*|${builtinModules.join('|')})$`,
  message: 'This code runs on the phone or in a browser.',
};

const MISSING_IN_HERMES = ['toSorted', 'throwIfAborted', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
  (property) => ({ property, message: 'Hermes lacks it.' }),
);

function restrictImports(files, ...patterns) {
  const rules = {
    'no-restricted-imports': ['error', { patterns: [NO_STAND_INS, NO_OTHER_WORKSPACE_PATHS, ...patterns] }],
  };
  return { files, ignores: TEST_FILES, rules };
}

function allowPackages(...names) {
  return { regex: `^@coach/(?!(${names.join('|')})$)`, message: `Allowed packages: ${names.join(', ') || 'none'}.` };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts'] },
  eslint.configs.recommended,
  typescript.configs.strict,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['apps/mobile/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['apps/{mobile,studio}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**', 'packages/{content,contract,dictionary,domain,lists,spanish}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes lacks it.' }],
    },
  },
  restrictImports(['apps/server/src/**']),
  restrictImports(['apps/mobile/src/**'], NO_SERVER_MODULES, NO_PARENT_PATHS),
  restrictImports(['apps/studio/src/**'], NO_SERVER_MODULES),
  restrictImports(['packages/{dictionary,domain}/src/**'], NO_SERVER_MODULES, allowPackages()),
  restrictImports(['packages/spanish/src/**'], NO_SERVER_MODULES, allowPackages('dictionary', 'domain')),
  restrictImports(
    ['packages/{content,contract}/src/**'],
    NO_SERVER_MODULES,
    allowPackages('dictionary', 'domain', 'spanish'),
  ),
  restrictImports(['packages/lists/src/**'], NO_SERVER_MODULES, allowPackages('contract', 'dictionary', 'spanish')),
  restrictImports(['packages/grammar/src/**'], allowPackages('dictionary', 'domain', 'spanish')),
);
