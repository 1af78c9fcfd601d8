// A local Google: the OAuth token endpoint, the ID token keys and the Play Developer API.
import { generateKeyPairSync } from 'node:crypto';
import { JWT } from 'google-auth-library';
import { jwtVerify, SignJWT } from 'jose';
import { createGooglePlayProvider, GOOGLE_PLAY_SCOPE } from '../../src/adapters/payments/googlePlay';
import { respondWithJson, startHttpStub } from '../httpStub';

const PUSH_AUDIENCE = 'push-audience';
const PUSH_EMAIL = 'push@example.com';

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export function signPushToken(claims = {}) {
  return new SignJWT({
    iss: 'https://accounts.google.com',
    aud: PUSH_AUDIENCE,
    email: PUSH_EMAIL,
    email_verified: true,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'key' })
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(privateKey);
}

/** resources holds the API's answers, by their path under /purchases/. Returns a provider that calls the stub. */
export async function startGooglePlayStub(resources = {}, missingStatus = 404) {
  const postedPaths = [];
  async function findResponder(method, { url, headers, body }) {
    if (url === '/oauth2/v1/certs') return respondWithJson({ key: publicKey.export({ type: 'spki', format: 'pem' }) });
    if (url === '/token') {
      const { payload } = await jwtVerify(new URLSearchParams(body).get('assertion'), publicKey);
      return respondWithJson({ access_token: payload.scope, expires_in: 3600 });
    }
    if (headers.authorization !== 'Bearer https://www.googleapis.com/auth/androidpublisher')
      return respondWithJson({}, 401);
    const path = url.replace('/androidpublisher/v3/applications/app.example/purchases/', '');
    if (method === 'POST') {
      postedPaths.push(path);
      return (response) => response.writeHead(204).end();
    }
    const resource = resources[path];
    return resource ? respondWithJson(resource) : respondWithJson({}, missingStatus);
  }
  const stub = await startHttpStub(async (response, request) =>
    (await findResponder(response.req.method, request))(response),
  );

  const authClient = new JWT({
    email: 'server@example.com',
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    scopes: GOOGLE_PLAY_SCOPE,
  });
  authClient.transporter.defaults.fetchImplementation = (url, options) =>
    fetch(stub.url + new URL(url).pathname + new URL(url).search, options);
  const provider = createGooglePlayProvider({
    packageName: 'app.example',
    authClient,
    pushAudience: PUSH_AUDIENCE,
    pushEmail: PUSH_EMAIL,
  });
  return { ...provider, postedPaths };
}
