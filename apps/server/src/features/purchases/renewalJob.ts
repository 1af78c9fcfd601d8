import { hasErrorCode } from '@coach/contract';
import type { Job } from '../../jobs/job';
import { expireLapsedSubscriptions, expirePurchase, listLapsedPurchases } from './queries';
import { reconcilePurchase } from './service';

/** Queries the store for each lapsed subscription, which covers a renewal whose notification was lost. */
export const renewSubscriptionsJob: Job = {
  name: 'renewSubscriptions',
  schedule: '*/10 * * * *',
  async run(dependencies) {
    const { database, clock, logger } = dependencies;
    await expireLapsedSubscriptions(database, clock.now());
    for (const purchase of await listLapsedPurchases(database, clock.now())) {
      try {
        await reconcilePurchase(dependencies, { store: purchase.store, kind: 'subscription', token: purchase.token });
      } catch (err) {
        if (hasErrorCode(err, 'payment_declined')) await expirePurchase(database, purchase);
        else logger.warn({ err }, 'renewal check postponed');
      }
    }
  },
};
