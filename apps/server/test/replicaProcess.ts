// The child process of startReplica. It sends its URL over the IPC channel and exits when that closes.
import { systemClock } from '../src/adapters/clock';
import { createLogger } from '../src/logger';
import { startServerOnDatabase } from './startTestServer';

const server = await startServerOnDatabase(process.argv[2], { logger: createLogger('silent'), clock: systemClock });

process.on('disconnect', () => process.exit());
process.on('message', () => process.send(process.resourceUsage().maxRSS * 1024));
process.send(server.url);
