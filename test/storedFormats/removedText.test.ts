import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { dropDatabase, getDatabaseUrl } from '../../apps/server/dev/databases';
import { connectDatabase } from '../../apps/server/src/database/connect';
import { createLogger } from '../../apps/server/src/logger';
import { createMigratedDatabase } from '../../apps/server/test/migratedDatabase';
import { createEvent } from '../../packages/domain/test/events';

const keptText = createEvent('2027-03-01', { type: 'textSaved', text: 'El faro' });
const removedText = createEvent('2027-03-01', { type: 'textSaved', text: 'Querido diario' });
const removal = createEvent('2027-03-01', { type: 'textRemoved', textId: removedText.id });

const INSERT_EVENTS = `
  insert into public.events (user_id, sequence, id, type, local_date, payload)
  select (select id from public.users limit 1), 1000 + ordinality, (value ->> 'id')::uuid, value ->> 'type', now(), value
  from json_array_elements('${JSON.stringify([keptText, removedText, removal])}') with ordinality`;

it('erases the removed text that format 2 kept, and no other', async () => {
  const dump = readFileSync(join(import.meta.dirname, 'fixtures/2/database.sql'), 'utf8');
  const databaseName = await createMigratedDatabase(dump + INSERT_EVENTS);
  const database = connectDatabase(getDatabaseUrl(databaseName), createLogger('silent'));
  onTestFinished(() => database.destroy().then(() => dropDatabase(databaseName)));

  const rows = await database.selectFrom('events').select('payload').where('type', '=', 'textSaved').execute();

  expect(rows.map(({ payload }) => payload.text).sort()).toEqual(['', 'El faro']);
});
