import { createHmac, randomInt } from 'node:crypto';
import { ApiError, type Session } from '@coach/contract';
import type { UiLang } from '@coach/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { Dependencies, Settings } from '../../dependencies';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../rateLimit/service';
import { consumeCodeAttempt, deleteMatchingCode, upsertSignInCode, upsertUser } from './queries';
import { buildSignInMail } from './signInMail';
import { issueToken } from './tokens';

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPT_COUNT = 5;

const CODES_PER_EMAIL: RateLimit = { name: 'codesPerEmail', maxCount: 5, windowMinutes: 60 };
const FAILED_GUESSES_PER_EMAIL: RateLimit = { name: 'failedGuessesPerEmail', maxCount: 20, windowMinutes: 24 * 60 };
/** A school of 300 behind one address can ask for three codes each. */
const CODES_PER_IP_ADDRESS: RateLimit = { name: 'codesPerIpAddress', maxCount: 1000, windowMinutes: 10 };

function hashCode({ secret }: Settings, email: string, code: string): string {
  return createHmac('sha256', secret).update(`${email}:${code}`).digest('hex');
}

export async function requestSignInCode(
  dependencies: Dependencies,
  { email, uiLang }: { email: string; uiLang: UiLang },
  ipAddress: string,
): Promise<void> {
  const { database, clock, settings, mailer } = dependencies;
  await consumeRateLimit(dependencies, CODES_PER_IP_ADDRESS, ipAddress);
  await consumeRateLimit(dependencies, CODES_PER_EMAIL, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = addMinutes(clock.now(), CODE_LIFETIME_MINUTES);
  await upsertSignInCode(database, { email, codeHash: hashCode(settings, email, code), expiresAt, attemptCount: 0 });

  try {
    await mailer.sendMail({ to: email, ...buildSignInMail(uiLang, code, CODE_LIFETIME_MINUTES) });
  } catch (cause) {
    await refundRateLimit(dependencies, CODES_PER_EMAIL, email);
    throw new ApiError('mail_unavailable', undefined, { cause });
  }
}

export async function verifySignInCode(
  dependencies: Dependencies,
  { email, code }: { email: string; code: string },
): Promise<Session> {
  const { database, clock, settings } = dependencies;
  const hasAttempt = await consumeCodeAttempt(database, email, clock.now(), MAX_CODE_ATTEMPT_COUNT);
  if (!hasAttempt) throw new ApiError('code_expired');

  // The guess counts as failed until it is known to match, so parallel guesses cannot exceed the limit.
  await consumeRateLimit(dependencies, FAILED_GUESSES_PER_EMAIL, email);
  const isMatch = await deleteMatchingCode(database, email, hashCode(settings, email, code));
  if (!isMatch) throw new ApiError('code_incorrect');
  await refundRateLimit(dependencies, FAILED_GUESSES_PER_EMAIL, email);

  const userId = await upsertUser(database, email, clock.now());
  return { token: await issueToken(dependencies, userId), userId, email };
}
