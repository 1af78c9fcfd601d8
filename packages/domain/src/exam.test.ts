import { expect, it } from 'vitest';
import { pickExamTask } from './exam';

const readiness = {
  byTopic: { family: 80, sport: 10, school: 40 },
  byTimeFrame: { present: 60, past: 20, future: 30, conditional: 40 },
};

it.each([
  [70, { kind: 'topics', topicIds: ['sport'] }],
  [69, { kind: 'timeFrame', timeFrame: 'past' }],
  [64, { kind: 'mock' }],
  [5, { kind: 'mock' }],
  [2, { kind: 'topics', topicIds: ['sport', 'school'] }],
])('with %i days left picks %j', (daysLeft, expected) => {
  expect(pickExamTask(daysLeft, readiness)).toEqual(expected);
});
