import { endpoints, createApiClient } from '@coach/contract';
import { computeStreak } from '@coach/domain';
import fc from 'fast-check';
import { eventDraftArbitrary } from '../../../../packages/domain/test/events';
import { createEmail } from '@test/accounts';
import { createTestDevice } from '@test/createTestDevice';
import { server, setUpServer } from '@test/server';
import { findCards } from './cards';
import { writeDocument } from './documents';
import { derivedStateVersionDocument, listEvents, recordEvents } from './events';
import { openLearnerStore } from './openStores';
import { readProgress } from './progress';
import { syncStore } from './sync';

setUpServer();

const createSession = () => server.commands.signIn(createEmail());
const readState = ({ store }) => ({
  progress: readProgress(store),
  cards: new Set(findCards(store, ['perro', 'casa'])),
});

function createPhone({ userId, token }, device = createTestDevice()) {
  const store = openLearnerStore(device, userId);
  const sendRequest = (input) => createApiClient({ ...device, token }).call(endpoints.sync, input);
  const loseResponse = (input) => sendRequest(input).then(() => Promise.reject(new Error('response lost')));
  return {
    device,
    store,
    record: (drafts) => recordEvents(store, device, drafts),
    sync: () => syncStore(store, sendRequest),
    syncWithLostResponse: () => syncStore(store, loseResponse).catch(() => undefined),
  };
}

async function syncInOrder(...phones) {
  for (const phone of phones) await phone.sync();
}

async function runOperations(phones, operations) {
  for (const { phoneIndex, day, drafts, syncMethod } of operations) {
    phones[phoneIndex].device.setTime(`2027-03-0${day}T10:00:00Z`);
    phones[phoneIndex].record(drafts);
    await phones[phoneIndex][syncMethod]?.();
  }
}

it("gives one state for any order, duplication or batching of two phones' events", async () => {
  const operation = fc.record({
    phoneIndex: fc.nat(1),
    day: fc.integer({ min: 1, max: 4 }),
    drafts: fc.array(eventDraftArbitrary),
    syncMethod: fc.constantFrom('sync', 'syncWithLostResponse', 'none'),
  });
  const property = fc.asyncProperty(fc.array(operation), async (operations) => {
    const session = await createSession();
    const [firstPhone, secondPhone, newPhone] = [createPhone(session), createPhone(session), createPhone(session)];

    await runOperations([firstPhone, secondPhone], operations);
    await syncInOrder(firstPhone, secondPhone, firstPhone, newPhone);

    expect([readState(firstPhone), readState(secondPhone)]).toEqual([readState(newPhone), readState(newPhone)]);
    expect(listEvents(newPhone.store)).toHaveLength(operations.flatMap(({ drafts }) => drafts).length);
  });

  await fc.assert(property, { seed: 1, numRuns: 30 });
});

it('counts a streak over two phones', async () => {
  const session = await createSession();
  const [firstPhone, secondPhone] = [createPhone(session), createPhone(session)];
  secondPhone.device.setTime('2027-03-02T10:00:00Z');
  firstPhone.record([{ type: 'activityFinished', kind: 'review' }]);
  secondPhone.record([{ type: 'activityFinished', kind: 'review' }]);

  await syncInOrder(secondPhone, firstPhone);

  expect(computeStreak(readProgress(firstPhone.store).activityLog, '2027-03-02')).toBe(2);
});

it('keeps a rejected event and sends the one behind it', async () => {
  const session = await createSession();
  const phone = createPhone(session);
  const [rejectedEvent, validEvent] = phone.record([{ type: 'unknownType' }, { type: 'cardAdded', cardId: 'perro' }]);

  await phone.sync();

  expect(phone.store.tables.getRowIds('rejectedEvents')).toEqual([rejectedEvent.id]);
  expect(await server.commands.listEvents(session.userId)).toEqual([validEvent]);
});

it('splits an outbox that exceeds the request size limit', async () => {
  const session = await createSession();
  const phone = createPhone(session);
  phone.record(Array(500).fill({ type: 'contentReported', contentId: 'perro', comment: '€'.repeat(2000) }));

  await phone.sync();

  expect(await server.commands.listEvents(session.userId)).toHaveLength(500);
});

it('recovers the events of both phones after a restore from backup', async () => {
  const session = await createSession();
  const [firstPhone, secondPhone] = [createPhone(session), createPhone(session)];
  const createDrafts = (count) => Array(count).fill({ type: 'cardAdded', cardId: 'perro' });
  firstPhone.record(createDrafts(100));
  await syncInOrder(firstPhone, secondPhone);
  await server.commands.backUpDatabase();
  firstPhone.record(createDrafts(10));
  secondPhone.record(createDrafts(20));
  await syncInOrder(firstPhone, secondPhone);

  await server.commands.restoreDatabase();
  await syncInOrder(firstPhone, secondPhone, firstPhone);

  const logs = [
    await server.commands.listEvents(session.userId),
    listEvents(firstPhone.store),
    listEvents(secondPhone.store),
  ];
  expect(logs.map((events) => events.length)).toEqual([130, 130, 130]);
});

it('reports a full disk and keeps no part of the failed save', async () => {
  const phone = createPhone(await createSession());
  phone.store.database.query('pragma max_page_count = 1');
  const drafts = Array(100).fill({ type: 'cardAdded', cardId: 'perro' });

  expect(() => phone.record(drafts)).toThrow('database or disk is full');
  expect([...listEvents(phone.store), ...phone.store.tables.getRowIds('outbox')]).toEqual([]);
});

it('rebuilds the same state from the log after an upgrade', async () => {
  const session = await createSession();
  const phone = createPhone(session);
  phone.record(fc.sample(eventDraftArbitrary, { seed: 1, numRuns: 100 }));
  const expected = readState(phone);

  writeDocument(phone.store, derivedStateVersionDocument, 0);

  expect(readState(createPhone(session, phone.device))).toEqual(expected);
});

it('syncs several texts of the largest size', async () => {
  const session = await createSession();
  const [firstPhone, secondPhone] = [createPhone(session), createPhone(session)];
  firstPhone.record(
    [49_000, 49_000, 50_000, 50_000].map((length) => ({ type: 'textSaved', text: '€'.repeat(length) })),
  );

  await syncInOrder(firstPhone, secondPhone);

  expect(Object.keys(readProgress(secondPhone.store).savedTexts)).toHaveLength(4);
});

it("erases a removed text from another phone's log", async () => {
  const session = await createSession();
  const [firstPhone, secondPhone] = [createPhone(session), createPhone(session)];
  const [{ id }] = firstPhone.record([{ type: 'textSaved', text: 'Querido diario' }]);
  await syncInOrder(firstPhone, secondPhone);

  firstPhone.record([{ type: 'textRemoved', textId: id }]);
  await syncInOrder(firstPhone, secondPhone);

  expect(listEvents(secondPhone.store)).toMatchObject([{ id, text: '' }, { textId: id }]);
});
