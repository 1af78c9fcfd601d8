// Runs the reminder job on the database in its argument, at each time that the parent sends, and replies with the messages.
import { connectDatabase } from '../src/database/connect';
import { sendRemindersJob } from '../src/features/reminders/job';
import { createLogger } from '../src/logger';
import { createFakeClock, createFakeNotifier } from './fakes';

const database = connectDatabase(process.argv[2], createLogger('silent'));

process.on('message', async (time: string) => {
  const notifier = createFakeNotifier();
  await sendRemindersJob.run({ database, notifier, clock: createFakeClock(time) });
  process.send(notifier.sentMessages);
});
process.on('disconnect', () => process.exit());
process.send('ready');
