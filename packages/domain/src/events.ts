import * as v from 'valibot';
import { EXAM_LEVELS } from './exam';
import { GOALS, LEVELS, UI_LANGS, VARIETIES } from './learner';
import { localDateSchema, localTimeSchema } from './localDate';
import { MISTAKE_PATTERNS } from './mistakePatterns';
import { rolePlayCardSchema } from './rolePlayCard';
import { GRADES } from './scheduler';

export const MAX_EVENT_TEXT_LENGTH = 2000;
export const MAX_CAPSULE_TEXT_LENGTH = 1000;
export const MAX_REPORTED_TEXT_LENGTH = 8000;
export const MAX_SAVED_TEXT_LENGTH = 50_000;

/** JSON writes each of these in 6 bytes, with which a saved text could exceed a page of /sync. */
export const UNSTORABLE_CHARACTER_PATTERN = /(?!\n)[\p{Cc}\p{Cs}]/gu;

/** Where the app shows text or a picture that is not part of the course. */
const OUTPUT_SOURCES = ['chat', 'coach', 'translation', 'writing', 'live', 'exam', 'news', 'picture', 'ad'] as const;
export const ACTIVITY_KINDS = ['lesson', 'review', 'drill', 'story', 'arcade', 'skill', 'live', 'exam'] as const;

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const percentage = v.pipe(count, v.maxValue(100));
const text = v.pipe(v.string(), v.maxLength(MAX_EVENT_TEXT_LENGTH));
const eventId = v.pipe(v.string(), v.uuid());
const contentId = v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,80}$/));
const cardId = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_EVENT_TEXT_LENGTH + 20));
const grade = v.picklist(GRADES);
const pattern = v.picklist(MISTAKE_PATTERNS);

const profileSchema = v.strictObject({
  uiLang: v.picklist(UI_LANGS),
  goal: v.picklist(GOALS),
  level: v.picklist(LEVELS),
  examDate: v.nullable(localDateSchema),
  examLevel: v.picklist(EXAM_LEVELS),
  tripDate: v.nullable(localDateSchema),
  variety: v.picklist(VARIETIES),
  showsVos: v.boolean(),
  /** null is off. */
  reminderTime: v.nullable(localTimeSchema),
});

const ownCardSchema = v.strictObject({
  source: v.picklist(['correction', 'word', 'answer']),
  /** The front: the sentence as the learner wrote it, the meaning of a word, or an exam question. */
  prompt: text,
  es: text,
  note: v.optional(text),
});

const snapshotEntries = { score: v.pipe(count, v.maxValue(1000)), knownWordCount: count };

const envelope = {
  id: eventId,
  /** Milliseconds since the epoch on the phone that made the event. */
  occurredAt: count,
  localDate: localDateSchema,
};

// Objects are strict so that a server rejects, and the phone keeps, an event with a field that it would otherwise drop.
export const eventSchema = v.variant('type', [
  v.strictObject({ ...envelope, type: v.literal('profileUpdated'), changes: v.partial(profileSchema) }),
  v.strictObject({
    ...envelope,
    type: v.literal('cardAdded'),
    cardId,
    ownCard: v.optional(ownCardSchema),
    isFromLesson: v.optional(v.boolean()),
    /** Where the learner met a library item. An own card has this as its note. */
    sentence: v.optional(text),
  }),
  v.strictObject({ ...envelope, type: v.literal('cardRemoved'), cardId }),
  v.strictObject({ ...envelope, type: v.literal('cardGraded'), cardId, grade }),
  v.strictObject({
    ...envelope,
    type: v.literal('gradeUndone'),
    cardId,
    gradeEventId: eventId,
    grade,
    gradeDate: localDateSchema,
  }),
  v.strictObject({
    ...envelope,
    type: v.literal('activityFinished'),
    kind: v.picklist(ACTIVITY_KINDS),
    contentId: v.optional(contentId),
    score: v.optional(percentage),
    points: v.optional(count),
    /** A later event with the same attemptId replaces this one's score. */
    attemptId: v.optional(eventId),
    /** Of an exam report. In a live talk, score is the fluency. */
    fluency: v.optional(percentage),
  }),
  v.strictObject({ ...envelope, type: v.literal('reviewRoundSized'), cardCount: v.pipe(count, v.minValue(1)) }),
  v.strictObject({ ...envelope, type: v.literal('lessonSkipped'), contentId }),
  v.strictObject({ ...envelope, type: v.literal('examTextLearned'), contentId }),
  v.strictObject({ ...envelope, type: v.literal('rolePlaySaved'), rolePlayId: eventId, card: rolePlayCardSchema }),
  v.strictObject({ ...envelope, type: v.literal('rolePlayRemoved'), rolePlayId: eventId }),
  v.strictObject({ ...envelope, type: v.literal('mistakeMade'), pattern, text, correctedText: text }),
  v.strictObject({ ...envelope, type: v.literal('mistakeRetracted'), pattern, mistake: v.strictObject(envelope) }),
  v.strictObject({ ...envelope, type: v.literal('patternAnsweredCorrectly'), pattern }),
  v.strictObject({ ...envelope, type: v.literal('contentReported'), contentId, comment: text }),
  v.strictObject({
    ...envelope,
    type: v.literal('outputReported'),
    source: v.picklist(OUTPUT_SOURCES),
    text: v.pipe(v.string(), v.maxLength(MAX_REPORTED_TEXT_LENGTH)),
    imageId: v.optional(v.pipe(v.string(), v.uuid())),
    comment: text,
  }),
  v.strictObject({
    ...envelope,
    type: v.literal('textSaved'),
    text: v.pipe(
      v.string(),
      v.maxLength(MAX_SAVED_TEXT_LENGTH),
      v.check((savedText) => savedText.search(UNSTORABLE_CHARACTER_PATTERN) < 0),
    ),
  }),
  v.strictObject({ ...envelope, type: v.literal('textRemoved'), textId: eventId }),
  v.strictObject({ ...envelope, type: v.literal('badgeEarned'), badgeId: contentId }),
  v.strictObject({ ...envelope, type: v.literal('snapshotTaken'), ...snapshotEntries }),
  v.strictObject({
    ...envelope,
    type: v.literal('capsuleEntrySaved'),
    ...snapshotEntries,
    text: v.pipe(v.string(), v.maxLength(MAX_CAPSULE_TEXT_LENGTH)),
    /** The recording itself stays on the phone that made it. */
    recordingName: v.optional(v.pipe(v.string(), v.maxLength(80))),
  }),
]);

export type Profile = v.InferOutput<typeof profileSchema>;
export type OwnCard = v.InferOutput<typeof ownCardSchema>;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];
export type LearnerEvent = v.InferOutput<typeof eventSchema>;
export type EventOfType<Type extends LearnerEvent['type']> = Extract<LearnerEvent, { type: Type }>;
export type EventStamp = Pick<LearnerEvent, keyof typeof envelope>;

/** An event before the store gives it its id and time. */
export type EventDraft = {
  [Type in LearnerEvent['type']]: Omit<EventOfType<Type>, keyof EventStamp>;
}[LearnerEvent['type']];

interface StampContext {
  now: Date;
  localDate: string;
  latestEventTime: number;
  createId: () => string;
}

/** A new event is always later than every known event, even when the clock was set back. */
export function stampEvents(drafts: EventDraft[], context: StampContext): LearnerEvent[] {
  const startTime = Math.max(context.now.getTime(), context.latestEventTime + 1);
  return drafts.map((draft, index) => ({
    ...draft,
    id: context.createId(),
    occurredAt: startTime + index,
    localDate: context.localDate,
  }));
}

export function getEventStamp({ id, occurredAt, localDate }: EventStamp): EventStamp {
  return { id, occurredAt, localDate };
}

/** A total order: the id decides between equal times. */
export function compareEventStamps(a: EventStamp, b: EventStamp): number {
  return a.occurredAt - b.occurredAt || Number(a.id > b.id) - Number(a.id < b.id);
}

export function insertInEventOrder<Entry extends EventStamp>(entries: Entry[], entry: Entry): Entry[] {
  return [...entries, entry].sort(compareEventStamps);
}

export function pickLaterEntry<Entry extends EventStamp>(storedEntry: Entry | undefined, entry: Entry): Entry {
  return storedEntry && compareEventStamps(storedEntry, entry) > 0 ? storedEntry : entry;
}
