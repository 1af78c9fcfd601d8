import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';
import { systemClock } from '../../apps/server/src/adapters/clock';
import { startTestServer } from '../../apps/server/test/startTestServer';
import { startCluster } from './cluster';
import { INITIAL_INTERACTION_COUNT, runSimulation } from './runSimulation';

const SEEDS_PER_RUN = 10;
const SEED_COUNT = Number(process.env.FAULT_SEED_COUNT ?? SEEDS_PER_RUN);

const runs = Array.from({ length: Math.ceil(SEED_COUNT / SEEDS_PER_RUN) }, (_, runIndex) => ({
  seeds: Array.from({ length: SEEDS_PER_RUN }, (_, index) => runIndex * SEEDS_PER_RUN + index + 1),
}));

const server = await startTestServer(inject('templateName'), { clock: systemClock });
const cluster = await startCluster(server);
afterAll(() => cluster.stop().then(server.stop));

describe.each(runs)('after the faults of run %#', ({ seeds }) => {
  let outcomes;
  beforeAll(async () => {
    outcomes = await runSimulation(server, cluster, seeds);
  });

  describe.each(['beforeRestore', 'afterRestore', 'newerThanBackup'])('%s', (stage) => {
    it.each(seeds)('the server has every event that a phone saved (seed %i)', (seed) => {
      const { acknowledgements, serverState } = outcomes.get(seed)[stage];

      expect(serverState.eventIds).toEqual(
        expect.arrayContaining(acknowledgements.flatMap(({ eventIds }) => eventIds)),
      );
    });

    it.each(seeds)("every phone has the server's events, cards and progress (seed %i)", (seed) => {
      const { phoneStates, serverState } = outcomes.get(seed)[stage];

      expect(phoneStates).toEqual([serverState, serverState, serverState]);
    });
  });

  it.each(seeds)('the stored replies are those that the phones received (seed %i)', (seed) => {
    const { acknowledgements, exchangeIds } = outcomes.get(seed).beforeRestore;

    expect(exchangeIds.toSorted()).toEqual(acknowledgements.flatMap((phone) => phone.exchangeIds).toSorted());
  });

  it.each(seeds)('each stored reply is charged once, within the quota (seed %i)', (seed) => {
    const { entitlements, exchangeIds } = outcomes.get(seed).beforeRestore;

    expect(entitlements.quotas.interactions.used).toBe(INITIAL_INTERACTION_COUNT + exchangeIds.length);
    expect(entitlements.quotas.interactions.used).toBeLessThanOrEqual(30);
  });

  it.each(seeds)('each purchase is credited once (seed %i)', (seed) => {
    const { acknowledgements, entitlements } = outcomes.get(seed).beforeRestore;
    const purchaseCount = acknowledgements.reduce((sum, phone) => sum + phone.purchaseCount, 0);

    expect(entitlements.extraLiveSeconds).toBe(600 * purchaseCount);
  });

  it.each(seeds)('a text that was edited before a retry is stored as last sent, and charged once (seed %i)', (seed) => {
    const { acknowledgements, entitlements, writings } = outcomes.get(seed).beforeRestore;

    expect(new Set(writings)).toEqual(new Set(acknowledgements.flatMap((phone) => phone.writings)));
    expect(entitlements.quotas.skillTasks.used).toBe(writings.length);
  });

  it.each(seeds)('every phone erases a deleted account (seed %i)', (seed) => {
    expect(outcomes.get(seed).fileNamesAfterDeletion).toEqual(['device.db', 'device.db', 'device.db']);
  });
});
