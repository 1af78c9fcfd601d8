import { expect, it } from 'vitest';
import { parseConfig, parseStoreConfigs } from './config';

it('names every missing or invalid setting without its value', () => {
  expect(() => parseConfig({ SERVER_SECRET: 'short' })).toThrow(
    'DATABASE_URL is required; SERVER_SECRET must have at least 32 characters; SMTP_URL is required',
  );
});

it('rejects a store that is only partly configured', () => {
  expect(() => parseStoreConfigs({ GOOGLE_PLAY_PACKAGE_NAME: 'app.example' })).toThrow(
    'GOOGLE_PLAY_KEY_FILE is required',
  );
});
