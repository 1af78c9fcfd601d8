import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { applyCardEvents, getDueDate, isCardEvent } from '@coach/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { listCards } from '../../apps/mobile/src/store/cards';
import { listEvents } from '../../apps/mobile/src/store/events';
import { readProgress } from '../../apps/mobile/src/store/progress';
import { loadProgress } from '../../apps/server/src/features/progress/service';
import { backUpDatabase, restoreDatabase } from '../../apps/server/test/backup';
import { createLearner, insertCharge, listStoredEvents } from '../../apps/server/test/fixtures';
import { createSeededRandom } from '../../packages/content/test/random';
import { actionArbitrary, studyActionArbitrary } from './actions';
import { createDevice } from './device';
import { createFaultyFetch } from './faultyNetwork';
import { createPhone } from './phone';

const PHONE_COUNT = 3;
const STEP_COUNT = 30;
const RESTORE_STEP_COUNT = 6;
/** Close to the free plan's 30, so that most accounts reach the limit. */
export const INITIAL_INTERACTION_COUNT = 22;

function sampleSteps(arbitrary, seed: number, stepCount: number) {
  return fc.sample(fc.array(arbitrary, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT }), {
    seed,
    numRuns: stepCount,
  });
}

async function createAccount(server, cluster, seed: number) {
  const email = `${randomUUID()}@example.com`;
  const signIn = () => createLearner(server, email);
  await insertCharge(server, (await signIn()).userId, 'interactions', INITIAL_INTERACTION_COUNT);
  const fetch = createFaultyFetch(cluster, createSeededRandom(seed));
  const phones = await Promise.all(Array.from({ length: PHONE_COUNT }, () => createPhone(createDevice(fetch), signIn)));
  return { signIn, phones };
}

/** In each step every phone acts at once, and a server fault comes while their requests are in flight. */
async function runSteps(cluster, accounts, random: () => number, { arbitrary, stepCount, killStepIndex = -1 }) {
  const stepsByAccount = accounts.map(() => sampleSteps(arbitrary, Math.floor(random() * 2 ** 31), stepCount));
  cluster.hasNetworkFaults = true;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const actions = accounts.flatMap(({ phones }, accountIndex) =>
      phones.map((phone, phoneIndex) => phone.runAction(stepsByAccount[accountIndex][stepIndex][phoneIndex])),
    );
    await sleep(random() * actions.length * 2);
    if (stepIndex === killStepIndex) await cluster.restartReplica(stepIndex % 2);
    else if (random() < 0.15) await cluster.dropDatabaseConnections();
    await Promise.all(actions);
  }
  cluster.hasNetworkFaults = false;
}

/** Stands for ten minutes passing: reservations of killed requests and rate limit windows expire. */
function expireTimers({ database }) {
  return sql`
    update quota_charges set reserved_until = reserved_until - interval '10 minutes' where reserved_until is not null;
    update rate_limits set expires_at = expires_at - interval '10 minutes'`.execute(database);
}

function describeState(events, cards, progress) {
  return {
    eventIds: events.map(({ id }) => id).toSorted(),
    cards: Object.fromEntries(cards.map((card) => [card.id, card])),
    // The server does not derive the time capsule.
    progress: { ...progress, snapshots: {}, capsuleEntries: {} },
  };
}

async function readOutcome(server, { signIn, phones }) {
  const learner = await signIn();
  const events = await listStoredEvents(server, learner.userId);
  const cards = applyCardEvents([], events.filter(isCardEvent)).filter(getDueDate);
  const attempts = await Promise.all(
    (await learner.listSkillAttempts()).map(({ id }) => learner.getSkillAttempt({ id })),
  );
  return {
    acknowledgements: structuredClone(phones.map((phone) => phone.acknowledged)),
    serverState: describeState(events, cards, await loadProgress(server.database, learner.userId)),
    phoneStates: phones
      .map((phone) => phone.getStore())
      .map((store) => describeState(listEvents(store), listCards(store), readProgress(store))),
    exchangeIds: (await learner.listChatExchanges()).exchanges.map(({ id }) => id),
    writings: attempts.map(({ id, result }) => ({ id, text: result.text })),
    entitlements: await learner.getEntitlements(),
  };
}

function runActionOnPhones(accounts, type: string) {
  return Promise.all(accounts.flatMap(({ phones }) => phones.map((phone) => phone.runAction({ type }))));
}

/** The faults have stopped, and every phone retries what it has pending. */
async function settleAccounts(server, accounts) {
  // The first request can meet a dropped database connection, and the second an ended session.
  await runActionOnPhones(accounts, 'syncEvents');
  await runActionOnPhones(accounts, 'syncEvents');
  await expireTimers(server);

  // The second pass downloads what the first uploaded.
  const phones = accounts.flatMap((account) => account.phones);
  await Promise.all(phones.map((phone) => phone.flushPendingRequests()));
  await Promise.all(phones.map((phone) => phone.flushPendingRequests()));
  return Promise.all(accounts.map((account) => readOutcome(server, account)));
}

async function deleteAccounts(cluster, accounts) {
  const deletingPhones = accounts.map(({ phones }) => ({ phones: phones.slice(0, 1) }));
  cluster.hasNetworkFaults = true;
  await runActionOnPhones(deletingPhones, 'deleteAccount');
  cluster.hasNetworkFaults = false;
  await runActionOnPhones(deletingPhones, 'deleteAccount');
  await runActionOnPhones(accounts, 'syncEvents');
  return accounts.map(({ phones }) => phones.flatMap(({ device }) => [...device.databases.keys()]));
}

/** Each seed has one account from the start and one made after a backup. All accounts run together. */
export async function runSimulation(server, cluster, seeds: number[]) {
  const random = createSeededRandom(seeds[0] * 7919);
  const createAccounts = () => Promise.all(seeds.map((seed) => createAccount(server, cluster, seed)));

  const accounts = await createAccounts();
  const killStepIndex = Math.floor(random() * STEP_COUNT);
  await runSteps(cluster, accounts, random, { arbitrary: actionArbitrary, stepCount: STEP_COUNT, killStepIndex });
  const outcomes = await settleAccounts(server, accounts);

  await backUpDatabase(server);
  const allAccounts = [...accounts, ...(await createAccounts())];
  await runSteps(cluster, allAccounts, random, { arbitrary: studyActionArbitrary, stepCount: RESTORE_STEP_COUNT });
  await restoreDatabase(server);
  await runSteps(cluster, allAccounts, random, { arbitrary: studyActionArbitrary, stepCount: RESTORE_STEP_COUNT });
  const restoreOutcomes = await settleAccounts(server, allAccounts);

  const fileNamesAfterDeletion = await deleteAccounts(cluster, accounts);
  return new Map(
    seeds.map((seed, index) => [
      seed,
      {
        beforeRestore: outcomes[index],
        afterRestore: restoreOutcomes[index],
        newerThanBackup: restoreOutcomes[seeds.length + index],
        fileNamesAfterDeletion: fileNamesAfterDeletion[index],
      },
    ]),
  );
}
