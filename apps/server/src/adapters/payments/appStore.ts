import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { ApiError } from '@coach/contract';
import { getPurchaseKind } from '@coach/domain';
import * as v from 'valibot';
import type { PaymentProvider, SubscriptionState, VerifiedPurchase } from './paymentProvider';

const transactionSchema = v.object({
  transactionId: v.string(),
  originalTransactionId: v.string(),
  productId: v.string(),
  environment: v.string(),
  quantity: v.optional(v.number(), 1),
  appAccountToken: v.optional(v.string()),
  expiresDate: v.optional(v.number()),
  revocationDate: v.optional(v.number()),
});

const statusSchema = v.object({ status: v.number(), signedTransactionInfo: v.string(), signedRenewalInfo: v.string() });
const notificationSchema = v.object({ signedPayload: v.string() });

type Transaction = v.InferOutput<typeof transactionSchema>;

/** Production or the sandbox. */
interface AppStoreEnvironment {
  client: AppStoreServerAPIClient;
  verifier: SignedDataVerifier;
}

interface AppStoreCredentials {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
}

export function connectAppStore(credentials: AppStoreCredentials, environment: Environment): AppStoreEnvironment {
  const { bundleId, appId, issuerId, keyId, privateKey, rootCertificate } = credentials;
  // Online checks would reject a stored token once its certificate expires. The state comes from the API in any case.
  const enableOnlineChecks = false;
  return {
    client: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, environment),
    verifier: new SignedDataVerifier([rootCertificate], enableOnlineChecks, environment, bundleId, appId),
  };
}

async function decodeTransaction({ verifier }: AppStoreEnvironment, signedTransaction: string): Promise<Transaction> {
  return v.parse(transactionSchema, await verifier.verifyAndDecodeTransaction(signedTransaction));
}

function toPurchase(
  id: string,
  { productId, appAccountToken, quantity, revocationDate, environment }: Transaction,
): VerifiedPurchase {
  return {
    id,
    productId,
    accountId: appAccountToken,
    quantity: revocationDate ? 0 : quantity,
    isSandbox: environment !== Environment.PRODUCTION,
  };
}

function getSubscriptionStatus(status: Status, autoRenewStatus?: AutoRenewStatus): SubscriptionState['status'] {
  if (status !== Status.ACTIVE && status !== Status.BILLING_GRACE_PERIOD) return 'expired';
  return autoRenewStatus === AutoRenewStatus.ON ? 'active' : 'cancelled';
}

async function fetchConsumable(environment: AppStoreEnvironment, id: string): Promise<VerifiedPurchase> {
  const { signedTransactionInfo = '' } = await environment.client.getTransactionInfo(id);
  return toPurchase(id, await decodeTransaction(environment, signedTransactionInfo));
}

async function fetchSubscription(environment: AppStoreEnvironment, id: string): Promise<VerifiedPurchase> {
  const { data: groups = [] } = await environment.client.getAllSubscriptionStatuses(id);
  const { status, signedTransactionInfo, signedRenewalInfo } = v.parse(
    statusSchema,
    groups.flatMap((group) => group.lastTransactions ?? []).find((item) => item.originalTransactionId === id),
  );
  const transaction = await decodeTransaction(environment, signedTransactionInfo);
  const renewal = await environment.verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  return {
    ...toPurchase(id, transaction),
    subscription: {
      status: getSubscriptionStatus(status, renewal.autoRenewStatus),
      renewsAt: new Date(Math.max(transaction.expiresDate ?? 0, renewal.gracePeriodExpiresDate ?? 0)),
    },
  };
}

/** Signed data verifies in the one environment that issued it, which selects the API to query. */
export function createAppStoreProvider(environments: AppStoreEnvironment[]): PaymentProvider {
  return {
    async verifyPurchase({ token }) {
      const { environment, transaction } = await Promise.any(
        environments.map(async (environment) => ({
          environment,
          transaction: await decodeTransaction(environment, token),
        })),
      ).catch(() => {
        throw new ApiError('payment_declined', 'The App Store did not sign this purchase for this app.');
      });
      return transaction.expiresDate === undefined
        ? fetchConsumable(environment, transaction.transactionId)
        : fetchSubscription(environment, transaction.originalTransactionId);
    },
    async readNotification({ body }) {
      const { signedPayload } = v.parse(notificationSchema, body);
      return Promise.any(
        environments.map(async (environment) => {
          const { data } = await environment.verifier.verifyAndDecodeNotification(signedPayload);
          const token = data?.signedTransactionInfo;
          if (!token) return undefined;
          return { kind: getPurchaseKind((await decodeTransaction(environment, token)).productId), token };
        }),
      );
    },
  };
}
