// A local App Store Server API. It signs as Apple does, under a root certificate of its own.
import { generateKeyPairSync } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { jwtVerify, SignJWT } from 'jose';
import { connectAppStore } from '../../src/adapters/payments/appStore';
import { respondWithJson, startHttpStub } from '../httpStub';

const BUNDLE_ID = 'app.example';
const APP_ID = 1234;
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = Uint8Array.of(5, 0);

async function createCertificate(subject, issuer?, oid?) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve: 'P-256' }, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions: [
      new BasicConstraintsExtension(oid !== LEAF_OID),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { subject, privateKey: keys.privateKey, der: Buffer.from(certificate.rawData) };
}

export async function startAppStoreStub(environmentName = 'Production') {
  const root = await createCertificate('CN=Root');
  const intermediate = await createCertificate('CN=Intermediate', root, INTERMEDIATE_OID);
  const leaf = await createCertificate('CN=Leaf', intermediate, LEAF_OID);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const app = { bundleId: BUNDLE_ID, environment: environmentName };
  const responses = new Map();

  const signPayload = (payload) =>
    new SignJWT({ ...app, signedDate: Date.now(), ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.privateKey);

  const stub = await startHttpStub((response, { url, headers }) =>
    jwtVerify(headers.authorization.replace('Bearer ', ''), apiKeys.publicKey, {
      issuer: 'issuer',
      audience: 'appstoreconnect-v1',
    }).then(
      () => respondWithJson(responses.get(url) ?? { errorCode: 4040010 }, responses.has(url) ? 200 : 404)(response),
      () => respondWithJson({}, 401)(response),
    ),
  );

  const privateKey = apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  const credentials = {
    bundleId: BUNDLE_ID,
    appId: APP_ID,
    issuerId: 'issuer',
    keyId: 'key',
    privateKey,
    rootCertificate: root.der,
  };
  const environment = connectAppStore(credentials, environmentName);
  environment.client.makeFetchRequest = (path, _query, method, body, headers) =>
    fetch(stub.url + path, { method, body, headers });

  return {
    environment,
    signPayload,
    /** Sets what the API reports about a transaction, and returns the transaction signed. */
    async setTransaction(transaction, { status = 1, ...renewal } = {}) {
      const { transactionId, originalTransactionId } = transaction;
      const signedTransactionInfo = await signPayload(transaction);
      const signedRenewalInfo = await signPayload({ autoRenewStatus: 1, ...renewal });
      responses.set(`/inApps/v1/transactions/${transactionId}`, { signedTransactionInfo });
      responses.set(`/inApps/v1/subscriptions/${originalTransactionId}`, {
        data: [{ lastTransactions: [{ originalTransactionId, status, signedTransactionInfo, signedRenewalInfo }] }],
      });
      return signedTransactionInfo;
    },
    signNotification: async (notificationType, signedTransactionInfo?) => ({
      signedPayload: await signPayload({
        notificationType,
        data: { ...app, appAppleId: APP_ID, signedTransactionInfo },
      }),
    }),
  };
}
