import { EventEmitter, once } from 'node:events';
import { expect, it } from 'vitest';
import { createFailingModel, createFakeModel } from '../../../test/fakes';
import { createModelQueue } from '../../adapters/aiModel/modelQueue';
import { createLogger } from '../../logger';
import { createSafeModel } from './safeModel';
import { DisclosureError, isSafeName } from './verdict';

const createSafetyModel = (verdict) => createFakeModel('', { safetyVerdict: { isSafe: true, ...verdict } });

function createDependencies({ concurrency = 2, ...overrides }) {
  const aiModel = createFakeModel('Hola. Soy Ana. ¿Y tú?');
  return { aiModel, modelQueue: createModelQueue(concurrency), logger: createLogger('silent'), ...overrides };
}

/** The chunks that were delivered, and then the error, or its code, if the stream failed. */
async function readStream(overrides, request = {}) {
  const model = createSafeModel(createDependencies(overrides), { schoolMode: true });
  const chunks = [];
  try {
    for await (const chunk of model.streamText({ messages: [], ...request })) chunks.push(chunk);
  } catch (error) {
    chunks.push(error.code ?? error);
  }
  return chunks;
}

it('stops before the first unsafe sentence', async () => {
  const aiModel = createFakeModel('Hola. Eres un idiota. Adiós.');

  expect(await readStream({ aiModel })).toEqual(['Hola.', 'content_blocked']);
});

it.each([
  [1, ['Hola. Soy Ana. ¿Y tú?']],
  [2, ['Hola.', ' Soy Ana. ¿Y tú?']],
])('with concurrency %i, asks for verdicts on %j', async (concurrency, expected) => {
  const safetyModel = createSafetyModel();

  await readStream({ safetyModel, concurrency });

  expect(safetyModel.requests.map(({ messages }) => JSON.parse(messages[0].content).text)).toEqual(expected);
});

it('reads the reply to its end while a verdict is pending', async () => {
  const modelEvents = new EventEmitter();
  const replyEnd = once(modelEvents, 'end');
  const aiModel = {
    async *streamText() {
      yield* ['Hola.', ' Adiós', '.'];
      modelEvents.emit('end');
    },
  };
  const safetyModel = {
    async *streamText() {
      await replyEnd;
      yield '{"isSafe":true}';
    },
  };

  expect(await readStream({ aiModel, safetyModel }, { maxTokens: 50 })).toEqual(['Hola.', ' Adiós.']);
});

it('releases its slot while the reader has sentences left', async () => {
  const dependencies = createDependencies({ concurrency: 1 });

  await createSafeModel(dependencies, { schoolMode: true }).streamText({ messages: [] }).next();

  await expect.poll(() => dependencies.modelQueue.hasFreeSlot()).toBe(true);
});

it('finds a word behind a JSON escape', async () => {
  const aiModel = createFakeModel('', { tips: { tips: ['Vaya\nmierda'] } });

  expect(await readStream({ aiModel }, { task: 'tips', jsonSchema: {} })).toEqual(['content_blocked']);
});

it('withholds text that the safety model refuses', async () => {
  expect(await readStream({ safetyModel: createSafetyModel({ isSafe: false }) })).toEqual(['content_blocked']);
});

it('aborts the generation when its first sentence is refused', async () => {
  const aiModel = createFakeModel();

  await readStream({ aiModel, safetyModel: createSafetyModel({ isSafe: false }) });

  expect(aiModel.requests[0].signal.aborted).toBe(true);
});

it('withholds the text when the safety model fails', async () => {
  expect(await readStream({ safetyModel: createFailingModel() })).toEqual(['coach_unavailable']);
});

it("withholds the reply when the safety model finds a disclosure in the learner's text", async () => {
  const safetyModel = createSafetyModel({ isLearnerSafe: false });

  expect(await readStream({ safetyModel }, { learnerText: 'Ya da igual.' })).toEqual([expect.any(DisclosureError)]);
});

it.each([
  ['refuses it', createSafetyModel({ isSafe: false }), false],
  ['approves it', createSafetyModel(), true],
  ['fails', createFailingModel(), true],
])('judges a name that passes the rules when the safety model %s', async (_, safetyModel, expected) => {
  expect(await isSafeName(createDependencies({ safetyModel }), 'user', 'Ben Dover')).toBe(expected);
});
