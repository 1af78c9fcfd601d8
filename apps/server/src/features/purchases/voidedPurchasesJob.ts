import { getPurchaseKind } from '@coach/domain';
import type { Job } from '../../jobs/job';
import { withTimeout } from '../../withTimeout';
import { listPurchases } from './queries';
import { reconcilePurchase, STORE_TIMEOUT_MS } from './service';

/** Covers a refund whose notification was lost. */
export const reconcileVoidedPurchasesJob: Job = {
  name: 'reconcileVoidedPurchases',
  schedule: '41 */6 * * *',
  async run(dependencies) {
    const { database, paymentProviders, logger } = dependencies;
    for (const [store, provider] of paymentProviders) {
      if (!provider.listVoidedPurchaseIds) continue;
      const ids = await withTimeout(provider.listVoidedPurchaseIds(), STORE_TIMEOUT_MS);
      for (const { productId, token } of await listPurchases(database, store, ids)) {
        await reconcilePurchase(dependencies, { store, kind: getPurchaseKind(productId), token }).catch(
          (err: unknown) => logger.warn({ err }, 'voided purchase check postponed'),
        );
      }
    }
  },
};
