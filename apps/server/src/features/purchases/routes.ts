import { emptySchema, endpoints } from '@coach/contract';
import * as v from 'valibot';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { getBillingDetails, handleNotification, recordPurchase } from './service';

export function addPurchaseRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.recordPurchase, async (receipt, { userId }) => {
    await recordPurchase(dependencies, userId, receipt);
    return {};
  });

  router.addRoute(endpoints.getBillingDetails, (_input, { userId }) => getBillingDetails(dependencies, userId));

  for (const store of dependencies.paymentProviders.keys()) {
    router.addPublicRoute(
      { method: 'POST', path: `/purchases/notifications/${store}`, input: v.unknown(), output: emptySchema },
      async (body, { headers }) => {
        await handleNotification(dependencies, store, { body, authorization: headers.authorization });
        return {};
      },
    );
  }
}
