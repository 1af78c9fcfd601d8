import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { concurrently } from 'concurrently';
import { describeConnectionError, ensureDatabase, getDatabaseUrl } from './databases';
import { PREMIUM_LEARNER_EMAIL } from './seed';
import { startDevServer } from './startServer';

const { PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;

/** Prefers home and office ranges over the 172.x addresses of container bridges. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const findByPrefix = (prefix: string): string | undefined => addresses.find((address) => address.startsWith(prefix));
  return findByPrefix('192.168.') ?? findByPrefix('10.') ?? addresses[0] ?? 'localhost';
}

try {
  await ensureDatabase(getDatabaseUrl());
} catch (error) {
  console.error(describeConnectionError(error));
  process.exit(1);
}
await startDevServer(getDatabaseUrl(), Number(PORT));

const host = process.env.DEV_HOST ?? findLanAddress();
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' };
const { result } = concurrently(
  [
    {
      name: 'phone',
      command: `expo start --dev-client --port ${Number(METRO_PORT)}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: `http://${host}:${PORT}`, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
    {
      name: 'preview',
      command: `expo start dev --port ${Number(PREVIEW_PORT)}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_PORT: PORT, EXPO_PUBLIC_TRANSCRIBER_URL: process.env.TRANSCRIBER_URL },
    },
  ],
  { cwd: fileURLToPath(new URL('../../mobile', import.meta.url)), killOthersOn: ['failure', 'success'] },
);

console.log(`
  Laptop   open http://localhost:${PREVIEW_PORT} in Chromium
  Phone    open the development build and enter http://${host}:${METRO_PORT}
  Server   http://${host}:${PORT}
  Sign in  with any address, or ${PREMIUM_LEARNER_EMAIL} for 30 days of history. The code is printed here.
`);

await result.then(
  () => process.exit(0),
  () => process.exit(1),
);
