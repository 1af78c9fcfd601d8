import { addMinutes } from 'date-fns/addMinutes';
import { MAX_RECEIPT_COUNT } from '../../adapters/notifier/notifier';
import type { Job } from '../../jobs/job';
import { clearReceiptIds, deletePushTokens, listReceiptIds } from './queries';

/** The delay that Expo's documentation recommends. */
const RECEIPT_DELAY_MINUTES = 15;

/** APNs and FCM report an uninstalled app in a message's receipt, after its ticket has reported success. */
export const readPushReceiptsJob: Job = {
  name: 'readPushReceipts',
  schedule: '*/15 * * * *',
  async run({ database, clock, notifier }) {
    const maxSentAt = addMinutes(clock.now(), -RECEIPT_DELAY_MINUTES);
    while (true) {
      const receiptIds = await listReceiptIds(database, maxSentAt, MAX_RECEIPT_COUNT);
      if (receiptIds.length === 0) return;
      await deletePushTokens(database, 'receiptId', await notifier.listUnregisteredReceiptIds(receiptIds));
      await clearReceiptIds(database, receiptIds);
    }
  },
};
