import { ApiError } from '@coach/contract';
import { addMonths } from 'date-fns/addMonths';
import * as v from 'valibot';
import type { PaymentProvider } from '../src/adapters/payments/paymentProvider';

export const TEST_CARD_STORE = 'test-cards';

const APPROVED_CARD_NUMBER = '4242424242424242';

const DECLINE_MESSAGES = new Map([
  ['4000000000000002', 'Your card was declined.'],
  ['4000000000009995', 'Your card has insufficient funds.'],
]);

/** What apps/mobile/dev/testCardBilling.ts puts in a receipt. */
const tokenSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    id: v.string(),
    productId: v.string(),
    accountId: v.string(),
    cardNumber: v.string(),
    paidAt: v.string(),
  }),
);

/** Approves or declines test cards. A subscription lasts one month and does not renew. */
export const testCardProvider: PaymentProvider = {
  async verifyPurchase({ kind, token }) {
    const { cardNumber, paidAt, ...purchase } = v.parse(tokenSchema, token);
    if (cardNumber !== APPROVED_CARD_NUMBER) {
      throw new ApiError('payment_declined', DECLINE_MESSAGES.get(cardNumber) ?? 'That is not a test card.');
    }
    const subscription = { status: 'active', renewsAt: addMonths(paidAt, 1) } as const;
    return { ...purchase, quantity: 1, subscription: kind === 'subscription' ? subscription : undefined };
  },
  readNotification: async () => undefined,
};
