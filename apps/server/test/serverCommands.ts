// What the app's tests can do to a server besides calling its endpoints. Parameters and results travel as JSON.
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
import * as fixtures from './fixtures';
import { startServerOnPooledDatabase } from './startTestServer';

export async function startServerWithCommands(templateName: string) {
  const server = await startServerOnPooledDatabase(templateName);

  /** Passes the server as the first argument of helper. */
  function bindServer<Parameters extends unknown[], Result>(
    helper: (runningServer: typeof server, ...parameters: Parameters) => Result,
  ) {
    return (...parameters: Parameters) => helper(server, ...parameters);
  }

  const commands = {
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
      refreshNewsJob.run(
        { ...server, clock: systemClock, newsFeeds: [sampleNewsFeed], aiModel: createStandInModel() },
        {},
      ),
    setTranscript: (line: string) => void Object.assign(server.transcriber, createScriptedTranscriber([line])),
    switchToStandInModel: () => void Object.assign(server.aiModel, createStandInModel()),
    setModelFailing: (isFailing: boolean) => (server.aiModel.isFailing = isFailing),
    async listCards(userId: string) {
      const cards = applyCardEvents([], (await fixtures.listStoredEvents(server, userId)).filter(isCardEvent));
      return cards.map((card) => ({ id: card.id, due: getDueDate(card), ...getSchedule(card) }));
    },
  };
  return { url: server.url, commands };
}

export type ServerCommands = Awaited<ReturnType<typeof startServerWithCommands>>['commands'];
