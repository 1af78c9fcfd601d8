import type { Correction } from '@coach/contract';
import type { LearnerEvent, LocalDate, Progress, QuotaKind } from '@coach/domain';
import type { Generated, JSONColumnType, Kysely } from 'kysely';

export interface Tables {
  users: {
    id: Generated<string>;
    email: string;
    createdAt: Date;
    /** The sequence number of the latest event. */
    eventSequence: Generated<number>;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: Date };
  signInCodes: { email: string; codeHash: string; expiresAt: Date; attemptCount: number };
  rateLimits: { key: string; count: number; expiresAt: Date };
  events: {
    userId: string;
    sequence: number;
    id: string;
    type: LearnerEvent['type'];
    localDate: LocalDate;
    payload: JSONColumnType<LearnerEvent>;
  };
  progressCheckpoints: { userId: string; version: number; sequence: number; progress: JSONColumnType<Progress> };
  subscriptions: { userId: string; status: 'active' | 'cancelled' | 'expired'; renewsAt: Date };
  quotaCharges: {
    userId: string;
    kind: QuotaKind;
    idempotencyKey: string;
    amount: number;
    createdAt: Date;
    /** Set while the work is in progress. A reservation that is never confirmed stops counting at this time. */
    reservedUntil: Date | null;
  };
  chatExchanges: {
    userId: string;
    id: string;
    sequence: Generated<string>;
    text: string;
    corrections: JSONColumnType<Correction[]>;
    reply: string;
    createdAt: Date;
  };
}

export type Database = Kysely<Tables>;
