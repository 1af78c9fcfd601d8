import type {
  Ad,
  AnswerImprovement,
  ChatExchange,
  CoachAnswer,
  Correction,
  ExamAttemptSummary,
  ExamPrompt,
  ExamReport,
  LiveSession,
  NewsStory,
  Picture,
  SkillAttempt,
} from '@coach/contract';
import type { ExamLevel, LearnerEvent, Level, LocalDate, Progress, QuotaKind, UiLang } from '@coach/domain';
import type { Generated, JSONColumnType, Kysely } from 'kysely';
import type { FeedStory } from '../adapters/newsFeed/newsFeed';
import type { SubscriptionState } from '../adapters/payments/paymentProvider';
import type { ClassTables } from './classTables';

export type Retelling = Pick<NewsStory, 'title' | 'paragraphs'>;

export interface Tables extends ClassTables {
  users: {
    id: Generated<string>;
    email: string;
    createdAt: Date;
    /** The sequence number of the latest event. */
    eventSequence: Generated<number>;
    eventByteCount: Generated<number>;
    /** The greatest occurredAt of the user's events. */
    latestEventTime: Generated<number>;
    /** Bought live talk. It never expires. */
    extraLiveSeconds: Generated<number>;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: Date };
  pushTokens: {
    token: string;
    userId: string;
    sessionTokenHash: string;
    uiLang: UiLang;
    /** Both are set while the delivery receipt of a message is unread. */
    receiptId: string | null;
    sentAt: Date | null;
  };
  signInCodes: { email: string; codeHash: string; expiresAt: Date; attemptCount: number };
  rateLimits: { key: string; count: number; expiresAt: Date };
  events: {
    userId: string;
    sequence: number;
    id: string;
    type: LearnerEvent['type'];
    localDate: LocalDate;
    payload: JSONColumnType<LearnerEvent>;
    /** Random, so it tells this row from one that has the same sequence number after a restore. */
    proof: Generated<string>;
    byteCount: Generated<number>;
  };
  issuedTokens: { tokenHash: string; userId: string };
  deletedAccountTokens: { tokenHash: string };
  progressCheckpoints: { userId: string; version: number; sequence: number; progress: JSONColumnType<Progress> };
  subscriptions: SubscriptionState & { userId: string };
  purchases: {
    store: string;
    id: string;
    userId: string;
    /** Looks the purchase up in its store. */
    token: string;
    productId: string;
    creditedSeconds: number;
    /** status and renewsAt are null for a consumable. */
    status: SubscriptionState['status'] | null;
    renewsAt: Date | null;
    /** When the store was asked. The answer to an earlier request never replaces this row. */
    verifiedAt: Date;
  };
  /** localTime and dueAt are null while the reminder is off. */
  reminders: {
    userId: string;
    localTime: string | null;
    timeZone: string;
    dueAt: Date | null;
    lastDueDate: LocalDate | null;
  };
  newsStories: FeedStory & { id: Generated<string> };
  newsRetellings: {
    storyId: string;
    level: Level;
    retelling: JSONColumnType<Retelling | null, undefined>;
    attemptCount: Generated<number>;
    nextAttemptAt: Date;
  };
  quotaCharges: {
    userId: string;
    kind: QuotaKind;
    idempotencyKey: string;
    amount: number;
    createdAt: Date;
    /** Set while the work is in progress. A reservation that is never confirmed stops counting at this time. */
    reservedUntil: Date | null;
  };
  skillAttempts: Omit<SkillAttempt, 'title' | 'result'> & {
    userId: string;
    title: JSONColumnType<SkillAttempt['title']>;
    result: JSONColumnType<SkillAttempt['result']>;
    answerHash: string | null;
    revisionCount: Generated<number>;
    createdAt: Date;
  };
  liveSessions: Pick<LiveSession, 'id' | 'scenarioId' | 'state' | 'localDate'> & {
    userId: string;
    seconds: Generated<number>;
    turns: JSONColumnType<LiveSession['turns'], string | undefined>;
    report: JSONColumnType<LiveSession['report'], undefined, string | null>;
    fluencyScore: number | null;
    /** The one connection that may write the session. */
    connectionId: string | null;
    startedAt: Date;
    updatedAt: Date;
  };
  examAttempts: Omit<ExamAttemptSummary, 'result' | 'hasAnswers'> & {
    userId: string;
    sequence: Generated<string>;
    examLevel: ExamLevel;
    topicId: string | null;
    homeworkId: string | null;
    prompts: JSONColumnType<ExamPrompt[]>;
    report: JSONColumnType<ExamReport | null, string | undefined>;
    /** The figures of report, for lists. */
    result: JSONColumnType<ExamAttemptSummary['result'], string | undefined>;
    /** The length of the transcript when report was made. */
    reportedTurnCount: Generated<number>;
    createdAt: Date;
    /** When its last answer was first reported. */
    completedAt: Date | null;
  };
  examImprovements: { userId: string; id: string; improvement: JSONColumnType<AnswerImprovement> };
  ads: {
    id: Generated<number>;
    title: JSONColumnType<Ad['title']>;
    body: JSONColumnType<Ad['body']>;
    url: string | null;
  };
  coachAnswers: { userId: string; id: string; answer: JSONColumnType<CoachAnswer> };
  images: { userId: string; id: string; jpeg: Buffer; createdAt: Generated<Date> };
  pictures: Picture & { userId: string; createdAt: Date };
  chatExchanges: {
    userId: string;
    id: string;
    sequence: Generated<string>;
    text: string;
    corrections: JSONColumnType<Correction[]>;
    reply: string;
    isSupport: boolean;
    sources: JSONColumnType<ChatExchange['sources']>;
    photoId: string | null;
    createdAt: Date;
  };
}

export type Database = Kysely<Tables>;
