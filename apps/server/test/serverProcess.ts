// The server that the phone's tests start as a child process. They call the commands below over the IPC channel.
import { applyCardEvents, getDueDate, getSchedule, isCardEvent } from '@coach/domain';
import { createStandInModel } from '../dev/aiModel.fake';
import { sampleNewsFeed } from '../dev/newsFeed.fake';
import { systemClock } from '../src/adapters/clock';
import { exportUserRows } from '../src/features/account/queries';
import { refreshNewsJob } from '../src/features/news/job';
import { listEventsAfter } from '../src/features/sync/queries';
import { createClient, signIn } from './client';
import * as fixtures from './fixtures';
import { startServerOnNewDatabase } from './startTestServer';

const server = await startServerOnNewDatabase();

const listEvents = async (userId) => (await listEventsAfter(server.database, userId, 0)).map(({ payload }) => payload);

const commands = {
  ...Object.fromEntries(Object.entries(fixtures).map(([name, fixture]) => [name, fixture.bind(null, server)])),
  listEvents,
  signIn: (email) => signIn(server, email),
  callEndpoint: (token, name, input) => createClient(server, token)[name](input),
  getSignInCode: (email) => server.mailer.getLastCode(email),
  listUserRows: (userId) => exportUserRows(server.database, userId),
  advanceDays: (dayCount) => server.clock.advanceDays(dayCount),
  publishSampleNews: () =>
    refreshNewsJob.run({ ...server, clock: systemClock, newsFeeds: [sampleNewsFeed], aiModel: createStandInModel() }),
  setModelFailing: (isFailing) => (server.aiModel.isFailing = isFailing),
  async listCards(userId) {
    const cards = applyCardEvents([], (await listEvents(userId)).filter(isCardEvent));
    return cards.map((card) => ({ id: card.id, due: getDueDate(card), ...getSchedule(card) }));
  },
};

process.on('message', async ({ command, parameters }) => {
  try {
    process.send({ result: await commands[command](...parameters) });
  } catch (error) {
    process.send({ error: error.stack });
  }
});
process.on('disconnect', () => server.stop().finally(() => process.exit()));
process.send({ result: server.url });
