import { expect, it } from 'vitest';
import { getMonthlyPeriod, getWeeklyPeriod } from './plans';

it.each([
  ['2027-01-31', '2027-01-31', '2027-02-28'],
  ['2027-02-27', '2027-01-31', '2027-02-28'],
  ['2027-02-28', '2027-02-28', '2027-03-31'],
  ['2027-03-30', '2027-02-28', '2027-03-31'],
  ['2028-02-29', '2028-02-29', '2028-03-31'],
])('on %s, periods that began on 31 January run from %s to %s', (today, startDate, resetDate) => {
  expect(getMonthlyPeriod('2027-01-31', today)).toEqual({ startDate, resetDate });
});

it('starts the week on Monday', () => {
  expect(getWeeklyPeriod('2027-01-10')).toEqual({ startDate: '2027-01-04', resetDate: '2027-01-11' });
});
