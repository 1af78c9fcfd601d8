import { MAX_EVENT_LOG_BYTES } from './service';
import { describe, expect, it } from 'vitest';
import { createEvent } from '../../../../../packages/domain/test/events';
import { signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';

const createGrade = () => createEvent('2027-03-01', { type: 'cardGraded', cardId: 'perro', grade: 'good' });
const createGrades = (count) => Array.from({ length: count }, createGrade);

/** Follows the cursor while uploads are in flight, and then until nothing remains. */
async function downloadEvents(client, uploads = []) {
  let isUploading = true;
  void Promise.all(uploads).then(() => (isUploading = false));
  const events = [];
  for (let cursor = 0, isComplete = false; !isComplete;) {
    const wasUploading = isUploading;
    const response = await client.sync({ cursor, events: [] });
    events.push(...response.events);
    cursor = response.cursor;
    isComplete = !wasUploading && cursor === response.latestSequence;
  }
  return events;
}

it('stores a repeated event once', async () => {
  const client = await signIn(await createTestServer());
  const event = createGrade();

  await client.sync({ cursor: 0, events: [event, event] });
  await client.sync({ cursor: 0, events: [event] });

  expect(await downloadEvents(client)).toEqual([event]);
});

it('rejects an invalid event and stores the one behind it', async () => {
  const client = await signIn(await createTestServer());
  const validEvent = createGrade();

  const response = await client.sync({ cursor: 0, events: [{ ...createGrade(), grade: 'perfect' }, null, validEvent] });

  expect(response.rejectedIndexes).toEqual([0, 1]);
  expect(await downloadEvents(client)).toEqual([validEvent]);
});

it('returns text with U+0000 and an unpaired surrogate unchanged', async () => {
  const client = await signIn(await createTestServer());
  const event = createEvent('2027-03-01', { type: 'contentReported', contentId: 'perro', comment: 'a\0b\ud83d"\\' });

  await client.sync({ cursor: 0, events: [event] });

  expect(await downloadEvents(client)).toEqual([event]);
});

it('skips no event while other requests commit', async () => {
  const client = await signIn(await createTestServer());

  const uploads = Array.from({ length: 40 }, () => client.sync({ cursor: 0, events: createGrades(5) }));

  expect(await downloadEvents(client, uploads)).toHaveLength(200);
});

it('returns a long history in pages', async () => {
  const client = await signIn(await createTestServer());

  await Promise.all([1000, 1000, 500].map((count) => client.sync({ cursor: 0, events: createGrades(count) })));

  expect(await downloadEvents(client)).toHaveLength(2500);
});

it("returns none of another learner's events", async () => {
  const server = await createTestServer();
  await (await signIn(server, 'first@example.com')).sync({ cursor: 0, events: [createGrade()] });

  expect(await downloadEvents(await signIn(server, 'second@example.com'))).toEqual([]);
});

it('reports lost events when the event at the cursor has another proof', async () => {
  const client = await signIn(await createTestServer());
  const { cursor } = await client.sync({ cursor: 0, events: createGrades(2) });

  const response = await client.sync({ cursor, cursorProof: 'another proof', events: [] });

  expect(response).toMatchObject({ hasLostEvents: true, cursor: 0 });
});

it('limits a page of large events by its size', async () => {
  const client = await signIn(await createTestServer());
  const draft = { type: 'cardAdded', cardId: 'a'.repeat(2000) };
  await client.sync({ cursor: 0, events: Array.from({ length: 200 }, () => createEvent('2027-03-01', draft)) });

  const { events } = await client.sync({ cursor: 0, events: [] });

  expect(JSON.stringify(events).length).toBeLessThan(300_000);
});

describe('a removed text', () => {
  const savedText = createEvent('2027-03-01', { type: 'textSaved', text: 'Querido diario. '.repeat(100) });
  const removal = createEvent('2027-03-02', { type: 'textRemoved', textId: savedText.id });

  it.each([
    ['before', savedText, removal],
    ['after', removal, savedText],
  ])('is erased when it arrives %s its removal', async (_, firstEvent, secondEvent) => {
    const client = await signIn(await createTestServer());

    await client.sync({ cursor: 0, events: [firstEvent] });
    await client.sync({ cursor: 0, events: [secondEvent] });

    expect(await downloadEvents(client)).toContainEqual({ ...savedText, text: '' });
  });

  it('keeps a cursor at its event valid', async () => {
    const client = await signIn(await createTestServer());
    const { cursor, cursorProof } = await client.sync({ cursor: 0, events: [savedText] });

    await client.sync({ cursor, cursorProof, events: [removal] });

    expect(await client.sync({ cursor, cursorProof, events: [] })).toMatchObject({ events: [removal] });
  });

  it('no longer counts against the storage limit', async () => {
    const server = await createTestServer();

    await (await signIn(server)).sync({ cursor: 0, events: [savedText, removal] });

    const { eventByteCount } = await server.database.selectFrom('users').select('eventByteCount').executeTakeFirst();
    expect(eventByteCount).toBeLessThan(savedText.text.length);
  });

  it('leaves an event of another type with its id unchanged', async () => {
    const client = await signIn(await createTestServer());
    const mistake = { ...savedText, type: 'mistakeMade', pattern: 'spelling', text: 'a\0b', correctedText: 'ab' };

    await client.sync({ cursor: 0, events: [mistake, removal] });

    expect(await downloadEvents(client)).toEqual([mistake, removal]);
  });
});

describe('an account at the storage limit', () => {
  async function createFullAccount(events) {
    const server = await createTestServer();
    const client = await signIn(server);
    await client.sync({ cursor: 0, events });
    await server.database.updateTable('users').set({ eventByteCount: MAX_EVENT_LOG_BYTES }).execute();
    return client;
  }

  it('cannot store a new event', async () => {
    const client = await createFullAccount([]);

    await expect(client.sync({ cursor: 0, events: [createGrade()] })).rejects.toThrow('storage_full');
  });

  it('can send a stored event again', async () => {
    const events = [createGrade()];
    const client = await createFullAccount(events);

    expect(await client.sync({ cursor: 0, events })).toMatchObject({ cursor: 1 });
  });
});
