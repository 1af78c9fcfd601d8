import { setTimeout as sleep } from 'node:timers/promises';
import { applyCardEvents, isCardEvent } from '@coach/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { listWeakestCards } from '../../apps/mobile/src/store/cards';
import { listEvents } from '../../apps/mobile/src/store/events';
import { readProgress } from '../../apps/mobile/src/store/progress';
import { loadProgress } from '../../apps/server/src/features/progress/service';
import { listEventsAfter } from '../../apps/server/src/features/sync/queries';
import { createLearner, insertCharge } from '../../apps/server/test/fixtures';
import { createSeededRandom } from '../../packages/content/test/random';
import { actionArbitrary } from './actions';
import { createFaultyClient } from './faultyNetwork';
import { createPhone } from './phone';

const PHONE_COUNT = 3;
const STEP_COUNT = 30;
/** Close to the free plan's 30, so that most accounts reach the limit. */
export const INITIAL_INTERACTION_COUNT = 22;

async function createAccount(server, cluster, seed: number) {
  const learner = await createLearner(server);
  await insertCharge(server, learner.userId, 'interactions', INITIAL_INTERACTION_COUNT);
  const api = createFaultyClient(cluster, learner.token, createSeededRandom(seed));
  const stepArbitrary = fc.array(actionArbitrary, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT });
  return {
    learner,
    phones: Array.from({ length: PHONE_COUNT }, () => createPhone(api, learner.userId)),
    steps: fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT }),
  };
}

/** In each step every phone acts at once, and a server fault comes while their requests are in flight. */
async function runSteps(cluster, accounts, random: () => number) {
  const killStepIndex = Math.floor(random() * STEP_COUNT);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const actions = accounts.flatMap(({ phones, steps }) =>
      phones.map((phone, phoneIndex) => phone.runAction(steps[stepIndex][phoneIndex])),
    );
    await sleep(random() * actions.length * 2);
    if (stepIndex === killStepIndex) await cluster.restartReplica(stepIndex % 2);
    else if (random() < 0.15) await cluster.dropDatabaseConnections();
    await Promise.all(actions);
  }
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
    progress,
  };
}

async function readOutcome({ database }, { learner, phones }) {
  const events = (await listEventsAfter(database, learner.userId, 0)).map(({ payload }) => payload);
  const cards = applyCardEvents([], events.filter(isCardEvent));
  return {
    acknowledgements: phones.map((phone) => phone.acknowledged),
    serverState: describeState(events, cards, await loadProgress(database, learner.userId)),
    phoneStates: phones
      .map((phone) => phone.getStore())
      .map((store) => describeState(listEvents(store), listWeakestCards(store, 100), readProgress(store))),
    exchangeIds: (await learner.listChatExchanges()).exchanges.map(({ id }) => id),
    entitlements: await learner.getEntitlements(),
  };
}

/** Each seed is one account. The accounts run together under faults, then the faults stop and the phones retry. */
export async function runSimulation(server, cluster, seeds: number[]) {
  const accounts = await Promise.all(seeds.map((seed) => createAccount(server, cluster, seed)));
  const phones = accounts.flatMap((account) => account.phones);

  cluster.hasNetworkFaults = true;
  await runSteps(cluster, accounts, createSeededRandom(seeds[0] * 7919));
  cluster.hasNetworkFaults = false;
  await Promise.all(phones.map((phone) => phone.runAction({ type: 'syncEvents' })));
  await expireTimers(server);

  // The second pass downloads what the first uploaded.
  await Promise.all(phones.map((phone) => phone.flushPendingRequests()));
  await Promise.all(phones.map((phone) => phone.flushPendingRequests()));

  const outcomes = await Promise.all(accounts.map((account) => readOutcome(server, account)));
  return new Map(seeds.map((seed, index) => [seed, outcomes[index]]));
}
