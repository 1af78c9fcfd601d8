import { readFileSync } from 'node:fs';
import { Environment } from '@apple/app-store-server-library';
import { JWT } from 'google-auth-library';
import * as v from 'valibot';
import { parseStoreConfigs, type AppStoreConfig, type GooglePlayConfig } from '../../config';
import { connectAppStore, createAppStoreProvider } from './appStore';
import { createGooglePlayProvider, GOOGLE_PLAY_SCOPE } from './googlePlay';
import type { PaymentProvider } from './paymentProvider';

const serviceAccountSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ client_email: v.string(), private_key: v.string() }),
);

function configureAppStore(config: AppStoreConfig): PaymentProvider {
  const credentials = {
    bundleId: config.APP_STORE_BUNDLE_ID,
    appId: config.APP_STORE_APP_ID,
    issuerId: config.APP_STORE_ISSUER_ID,
    keyId: config.APP_STORE_KEY_ID,
    privateKey: readFileSync(config.APP_STORE_KEY_FILE, 'utf8'),
    rootCertificate: readFileSync(config.APP_STORE_ROOT_CERTIFICATE_FILE),
  };
  const environments = [Environment.PRODUCTION, Environment.SANDBOX];
  return createAppStoreProvider(environments.map((environment) => connectAppStore(credentials, environment)));
}

function configureGooglePlay(config: GooglePlayConfig): PaymentProvider {
  const account = v.safeParse(serviceAccountSchema, readFileSync(config.GOOGLE_PLAY_KEY_FILE, 'utf8'));
  if (!account.success) throw new Error('GOOGLE_PLAY_KEY_FILE must be the JSON key of a service account');
  const { client_email: email, private_key: key } = account.output;
  return createGooglePlayProvider({
    packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
    authClient: new JWT({ email, key, scopes: GOOGLE_PLAY_SCOPE }),
    pushAudience: config.GOOGLE_PLAY_PUSH_AUDIENCE,
    pushEmail: config.GOOGLE_PLAY_PUSH_EMAIL,
  });
}

/** A provider for each store that the operator has configured. */
export function createPaymentProviders(environment: NodeJS.ProcessEnv): Map<string, PaymentProvider> {
  const { appStore, googlePlay } = parseStoreConfigs(environment);
  const providers = new Map<string, PaymentProvider>();
  if (appStore) providers.set('app-store', configureAppStore(appStore));
  if (googlePlay) providers.set('google-play', configureGooglePlay(googlePlay));
  return providers;
}
