import { expect, it } from 'vitest';
import { parseConfig } from './config';

it('names every missing or invalid setting without its value', () => {
  expect(() => parseConfig({ SERVER_SECRET: 'short' })).toThrow(
    'DATABASE_URL is required; SERVER_SECRET must have at least 32 characters; SMTP_URL is required',
  );
});
