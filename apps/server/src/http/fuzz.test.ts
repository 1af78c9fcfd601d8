import { classSocket, endpoints, gameSocket, liveSocket } from '@coach/contract';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { openSocket } from '../../test/client';
import { startPooledServer } from '../../test/createTestServer';
import { createLearner, createSchoolClass, insertSubscription } from '../../test/fixtures';
import { CONTENT_IDS, populateAccount } from '../../test/populateAccount';
import { createSchemaArbitrary } from '../../test/schemaArbitrary';

const PRIVATE_TEXT = 'Mi secreto es zanahoria.';
const SAMPLE_OPTIONS = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 25) };

const server = await startPooledServer();
afterAll(server.stop);

const otherLearner = await createLearner(server);
const otherIds = [otherLearner.userId, ...Object.values(await populateAccount(server, otherLearner, PRIVATE_TEXT))];

/** A teacher with a class and records of their own, so that requests get past the access checks too. */
async function createCaller() {
  const { teacher, classId, code } = await createSchoolClass(server);
  await insertSubscription(server, teacher.userId);
  const ownIds = Object.values(await populateAccount(server, teacher, 'Hola.'));
  return {
    client: teacher,
    knownStrings: [classId, classId, classId, code, ...ownIds, ...otherIds, ...Object.values(CONTENT_IDS)],
  };
}

function sampleValues(schema, knownStrings) {
  return fc.sample(
    fc.oneof(
      { weight: 9, arbitrary: createSchemaArbitrary(schema, knownStrings) },
      fc.dictionary(fc.string(), fc.jsonValue()),
    ),
    SAMPLE_OPTIONS,
  );
}

const findFaults = (outcomes) =>
  outcomes.map((outcome) => JSON.stringify(outcome)).filter((json) => /internal_error|zanahoria/.test(json));

let caller = await createCaller();

it.each(Object.keys(endpoints))("%s gives no 500 and none of another learner's data", async (name) => {
  const { client, knownStrings } = caller;

  const outcomes = await Promise.all(
    sampleValues(endpoints[name].input, knownStrings).map(async (input) => ({
      result: await client[name](input).catch(({ code }) => code ?? 'internal_error'),
      input,
    })),
  );

  // Some endpoints end the caller's session.
  caller = await client.getEntitlements().then(() => caller, createCaller);
  expect(findFaults(outcomes)).toEqual([]);
});

it.each([classSocket, gameSocket, liveSocket])(
  "$path gives no 500 and none of another learner's data",
  async (endpoint) => {
    const { client, knownStrings } = await createCaller();

    const outcomes = await Promise.all(
      sampleValues(endpoint.input, knownStrings).map(async (input, index) => {
        const messages = sampleValues(endpoint.clientMessage, knownStrings).slice(index, index + 5);
        const socket = openSocket(server, client.token, endpoint, input);
        // Frames are dropped until the socket is open. The invalid last message makes the server close it.
        const timer = setInterval(() => [...messages, null].forEach(socket.sendMessage), 50);
        return {
          result: (await socket.closePromise.finally(() => clearInterval(timer)))?.code,
          received: socket.messages,
          input,
          messages,
        };
      }),
    );

    expect(findFaults(outcomes)).toEqual([]);
  },
);
