import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { addLocalDays, GRADES, LEVELS, type EventDraft, type LearnerEvent } from '../src';

let eventCount = 0;

/** Events on the same date are ordered as they were created. */
export function createEvent<Draft extends EventDraft>(localDate: string, draft: Draft) {
  return { ...draft, id: randomUUID(), localDate, occurredAt: Date.parse(localDate) + eventCount++ };
}

const cardId = fc.constantFrom('perro', 'casa');
const pattern = fc.constantFrom('ser_estar', 'accent');
const contentId = fc.constantFrom('one', 'two');
const createRecordArbitrary = (model) => fc.record(model, { noNullPrototype: true });

export const eventDraftArbitrary = fc.oneof(
  createRecordArbitrary({ type: fc.constant('cardAdded'), cardId }),
  createRecordArbitrary({ type: fc.constant('cardGraded'), cardId, grade: fc.constantFrom(...GRADES) }),
  createRecordArbitrary({ type: fc.constant('cardRemoved'), cardId }),
  createRecordArbitrary({
    type: fc.constant('gradeUndone'),
    cardId,
    gradeEventId: fc.uuid(),
    grade: fc.constantFrom(...GRADES),
    gradeDate: fc.constant('2027-01-01'),
  }),
  createRecordArbitrary({ type: fc.constant('reviewRoundSized'), cardCount: fc.integer({ min: 1, max: 5 }) }),
  createRecordArbitrary({
    type: fc.constant('profileUpdated'),
    changes: createRecordArbitrary({ level: fc.constantFrom(...LEVELS) }),
  }),
  createRecordArbitrary({
    type: fc.constant('activityFinished'),
    kind: fc.constantFrom('lesson', 'skill', 'arcade', 'exam'),
    contentId,
    score: fc.constantFrom(0, 40, 100),
  }),
  createRecordArbitrary({ type: fc.constant('badgeEarned'), badgeId: fc.constantFrom('streak-3', 'lessons-1') }),
  createRecordArbitrary({ type: fc.constant('snapshotTaken'), score: fc.nat(1000), knownWordCount: fc.nat() }),
  createRecordArbitrary({
    type: fc.constant('capsuleEntrySaved'),
    score: fc.nat(1000),
    knownWordCount: fc.nat(),
    text: fc.string(),
  }),
  createRecordArbitrary({ type: fc.constantFrom('lessonSkipped', 'examTextLearned'), contentId }),
  createRecordArbitrary({ type: fc.constant('mistakeMade'), pattern, text: fc.string(), correctedText: fc.string() }),
  { weight: 2, arbitrary: createRecordArbitrary({ type: fc.constant('patternAnsweredCorrectly'), pattern }) },
) as fc.Arbitrary<EventDraft>;

// Times collide often, and dates are independent of times, as on phones with wrong clocks.
const stampArbitrary = fc.record({
  id: fc.uuid(),
  occurredAt: fc.nat(30),
  localDate: fc.oneof(fc.nat(2), fc.nat(200)).map((dayCount) => addLocalDays('2027-01-01', dayCount)),
});

export const eventsArbitrary = fc.uniqueArray(
  fc.tuple(eventDraftArbitrary, stampArbitrary).map(([draft, stamp]): LearnerEvent => ({ ...draft, ...stamp })),
  { selector: ({ id }) => id, maxLength: 200, size: 'max' },
);
