import { getRegionHelpline, type UiLang } from '@coach/domain';
import type { Dependencies } from '../../dependencies';
import { withTimeout } from '../../withTimeout';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';
import supportReplies from './data/supportReplies.json';

const STORED_REPLIES_PER_USER: RateLimit = { name: 'supportRepliesPerUser', maxCount: 20, windowMinutes: 24 * 60 };
const STORE_TIMEOUT_MS = 1000;

/** The fixed reply to a learner who writes or speaks about self-harm. */
export function buildSupportReply(
  { settings }: Dependencies,
  { uiLang, region }: { uiLang: UiLang; region?: string },
): string {
  return supportReplies[uiLang].replace('{helpline}', () => settings.helpline ?? getRegionHelpline(region));
}

/** Runs storeReply within a daily limit. It neither throws nor hangs, since the reply is given in any case. */
export async function tryStoreSupportReply(
  dependencies: Dependencies,
  userId: string,
  storeReply: () => Promise<void>,
): Promise<void> {
  try {
    await withTimeout(
      consumeRateLimit(dependencies, STORED_REPLIES_PER_USER, userId).then(storeReply),
      STORE_TIMEOUT_MS,
    );
  } catch (err) {
    dependencies.logger.warn({ err }, 'reply not stored');
  }
}
