import { openSqliteDatabase } from '@test/sqlite';
import { openLocalStore } from './localStore';
import { LEARNER_MIGRATIONS, migrateDatabase } from './migrations';

it.each([
  ['lessonRun.a1-hola.pt', { stepIndex: 3 }, 'lessonRun.a1-hola', { lang: 'pt', run: { stepIndex: 3 } }],
  ['answerDraft.exam-1', 'Vivo en "Cork".', 'answerDraft.exam-1', { text: 'Vivo en "Cork".' }],
  ['syncState', { cursor: 7 }, 'syncState', { cursor: 7, cursorProof: '' }],
])('migrates the document %s of format 1', (key, value, newKey, expected) => {
  const database = openSqliteDatabase();
  migrateDatabase(database, LEARNER_MIGRATIONS.slice(0, 1));
  database.run("insert into store_rows values ('documents', ?, ?)", [key, JSON.stringify(value)]);

  expect(openLocalStore(database, LEARNER_MIGRATIONS).tables.getValue(newKey)).toEqual(expected);
});
