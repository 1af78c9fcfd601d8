// The child process of one Jest worker. The phone's tests call the commands below over the IPC channel.
import { json } from 'node:stream/consumers';
import { applyCardEvents, getDueDate, getSchedule, isCardEvent } from '@coach/domain';
import { createStandInModel } from '../dev/aiModel.fake';
import { sampleNewsFeed } from '../dev/newsFeed.fake';
import { createScriptedTranscriber } from '../dev/transcriber.fake';
import { systemClock } from '../src/adapters/clock';
import { writeExportDocument } from '../src/features/account/exportDocument';
import { refreshNewsJob } from '../src/features/news/job';
import { backUpDatabase, restoreDatabase } from './backup';
import { signIn } from './client';
import { dropTemplateAndClones } from './databasePool';
import * as fixtures from './fixtures';
import { createMigratedDatabase, startTestServer } from './startTestServer';

const templateName = await createMigratedDatabase();
let server: Awaited<ReturnType<typeof startTestServer>>;

/** Passes the running server as the first argument of helper. */
function bindServer<Parameters extends unknown[], Result>(
  helper: (runningServer: typeof server, ...parameters: Parameters) => Result,
) {
  return (...parameters: Parameters) => helper(server, ...parameters);
}

const commands = {
  async startServer() {
    server = await startTestServer(templateName);
    return server.url;
  },
  stopServer: () => server.stop(),
  signIn: bindServer(signIn),
  insertCharge: bindServer(fixtures.insertCharge),
  insertSubscription: bindServer(fixtures.insertSubscription),
  setExtraLiveSeconds: bindServer(fixtures.setExtraLiveSeconds),
  createSchoolClass: bindServer(fixtures.createSchoolClass),
  listEvents: bindServer(fixtures.listStoredEvents),
  backUpDatabase: bindServer(backUpDatabase),
  restoreDatabase: bindServer(restoreDatabase),
  getSignInCode: (email: string) => server.mailer.getLastCode(email),
  listUserRows: (userId: string) => json(writeExportDocument(server.database, userId)),
  advanceDays: (dayCount: number) => server.clock.advanceDays(dayCount),
  publishSampleNews: () =>
    refreshNewsJob.run({ ...server, clock: systemClock, newsFeeds: [sampleNewsFeed], aiModel: createStandInModel() }),
  setTranscript: (line: string) => void Object.assign(server.transcriber, createScriptedTranscriber([line])),
  switchToStandInModel: () => void Object.assign(server.aiModel, createStandInModel()),
  setModelFailing: (isFailing: boolean) => (server.aiModel.isFailing = isFailing),
  async listCards(userId: string) {
    const cards = applyCardEvents([], (await fixtures.listStoredEvents(server, userId)).filter(isCardEvent));
    return cards.map((card) => ({ id: card.id, due: getDueDate(card), ...getSchedule(card) }));
  },
};

export type ServerCommands = typeof commands;

process.on('message', async ({ id, name, parameters }: { id: number; name: keyof ServerCommands; parameters: [] }) => {
  try {
    process.send?.({ id, result: await Reflect.apply(commands[name], commands, parameters) });
  } catch (error) {
    process.send?.({ id, error: (error as Error).stack });
  }
});
process.on('disconnect', () => dropTemplateAndClones(templateName).finally(() => process.exit()));
