import { createHmac } from 'node:crypto';
import { ApiError } from '@coach/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { Dependencies, Settings } from '../../dependencies';
import { decrementCounter, incrementCounter } from './queries';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMinutes: number;
}

/** The key is hashed so that the table holds no email address, IP address or user id. */
function getCounterKey({ secret }: Settings, limit: RateLimit, subject: string): string {
  return createHmac('sha256', secret).update(`${limit.name}:${subject}`).digest('base64url');
}

export async function consumeRateLimit(
  { database, clock, settings }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const key = getCounterKey(settings, limit, subject);
  const count = await incrementCounter(database, key, now, addMinutes(now, limit.windowMinutes));
  if (count > limit.maxCount) {
    throw new ApiError('rate_limited', `${limit.name} allows ${limit.maxCount} in ${limit.windowMinutes} minutes`);
  }
}

export function refundRateLimit(
  { database, settings }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  return decrementCounter(database, getCounterKey(settings, limit, subject));
}
