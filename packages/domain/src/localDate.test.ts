import * as v from 'valibot';
import { afterEach, expect, it, vi } from 'vitest';
import { addLocalDays, getLocalDate, localDateSchema } from './localDate';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['2027-03-28T22:30:00Z', 'Europe/Dublin', '2027-03-28'],
  ['2027-03-28T23:30:00Z', 'Europe/Dublin', '2027-03-29'],
  ['2027-10-31T23:30:00Z', 'Europe/Dublin', '2027-10-31'],
  ['2027-01-01T01:00:00Z', 'America/Sao_Paulo', '2026-12-31'],
])('gives %s in %s the date %s', (time, timeZone, expected) => {
  expect(getLocalDate(new Date(time), timeZone)).toBe(expected);
});

it.each([
  ['2027-03-27', '2027-03-30'],
  ['2027-10-30', '2027-11-02'],
])('adds 3 days to %s across a daylight saving change', (date, expected) => {
  vi.stubEnv('TZ', 'Europe/Dublin');

  expect(addLocalDays(date, 3)).toBe(expected);
});

it('rejects a date that does not exist', () => {
  expect(v.is(localDateSchema, '2027-02-30')).toBe(false);
});
