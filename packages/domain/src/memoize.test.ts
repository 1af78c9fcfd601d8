import { expect, it, vi } from 'vitest';
import { memoize, memoizeWeakly } from './memoize';

it.each([['sol'], [false], [undefined]])('computes the result %s once', (result) => {
  const compute = vi.fn(() => result);

  ['key', 'key'].forEach(memoize(compute));

  expect(compute).toHaveBeenCalledOnce();
});

it('computes a result again after 10,000 other keys', () => {
  const compute = vi.fn();

  ['key', ...Array(10_000).keys(), 'key'].forEach(memoize(compute));

  expect(compute).toHaveBeenLastCalledWith('key');
});

it('computes a weakly cached result once for each object', () => {
  const compute = vi.fn(() => false);
  const getResult = memoizeWeakly(compute);
  const key = {};

  expect([getResult(key), getResult(key), getResult({})]).toEqual([false, false, false]);
  expect(compute).toHaveBeenCalledTimes(2);
});
