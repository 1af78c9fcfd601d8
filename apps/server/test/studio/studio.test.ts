import { readFile } from 'node:fs/promises';
import { gameSocket } from '@coach/contract';
import { describe, expect, it } from 'vitest';
import { createClassWithStudent, openReadySocket, QUESTIONS, setUpSharedServer, waitUntil } from '../classes';
import { createLearner, createStudent } from '../fixtures';
import { clickButton, fillField, listAccessibilityViolations, setUpStudio } from './browser';

const server = setUpSharedServer();
const openStudio = setUpStudio(server);

async function openClass(section: string) {
  const schoolClass = await createClassWithStudent(server);
  return { ...schoolClass, page: await openStudio(`/classes/${schoolClass.classId}/${section}`, schoolClass.teacher) };
}

/** A class whose student "=1+1" has answered the first question of a quiz wrongly. */
async function createClassWithResults() {
  const { teacher, code, key } = await createClassWithStudent(server);
  const student = await createStudent(server, code, '=1+1');
  await teacher.createQuiz({ ...key, title: 'Week 1', dueDate: null, questions: QUESTIONS });
  await student.answerQuizQuestion({ ...key, questionIndex: 0, optionIndex: 0, localDate: '2027-03-01' });
  return { teacher, key };
}

it('is served with a content security policy', async () => {
  const response = await fetch(`${server.url}/studio/`);

  expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
});

describe('sign-in', () => {
  it('takes a teacher to their classes by keyboard alone', async () => {
    const { teacher, code } = await createClassWithStudent(server);
    const page = await openStudio('/');

    await page.getByLabel('Email address').waitFor();
    await page.keyboard.type(`${teacher.email}\n`);
    await page.getByLabel('6-digit code').waitFor();
    await page.keyboard.type(`${server.mailer.getLastCode(teacher.email)}\n`);

    expect(await page.getByRole('listitem').innerText()).toContain(code);
  });

  it("tells another account, in the browser's language, that it is not a teacher", async () => {
    const learner = await createLearner(server);

    const page = await openStudio('/', learner, { locale: 'pt-BR' });

    expect(await page.getByText(learner.email).innerText()).toContain('como professor');
  });
});

describe('list import', () => {
  async function uploadList(buffer: Buffer) {
    const schoolClass = await openClass('resources');
    await fillField(schoolClass.page, 'Title', 'Week 1');
    await schoolClass.page.getByLabel('Or upload').setInputFiles({ name: 'words.csv', mimeType: 'text/csv', buffer });
    return schoolClass;
  }

  const createCsv = (length) =>
    Buffer.from(Array.from({ length }, (_, index) => `año ${index};year ${index}`).join('\r\n'));

  it('shares a file of 5,000 rows', async () => {
    const { page, student } = await uploadList(createCsv(5000));

    await clickButton(page, 'Save 5,000 words');

    await page.getByText('5,000 words', { exact: true }).waitFor();
    expect((await student.getMyClass()).schoolClass.resources).toMatchObject([{ summary: { wordCount: 5000 } }]);
  });

  it.each([
    ['5,001 rows', createCsv(5001), 'a list holds 5,000'],
    ['Windows-1252', Buffer.from('niño,boy', 'latin1'), 'save it as “CSV UTF-8”'],
  ])('says why it refuses %s', async (_, buffer, expected) => {
    const { page } = await uploadList(buffer);

    expect(await page.getByRole('alert').innerText()).toContain(expected);
  });

  it('names the row of an error in a pasted list', async () => {
    const { page } = await openClass('resources');

    await fillField(page, 'Paste your words', 'el perro\tdog\nel gato');

    expect(await page.getByText('Row 2').innerText()).toContain('“el gato”: it needs a word and a meaning');
  });
});

it('sets a quiz that was written by hand and shows its result', async () => {
  const { page, student, classId } = await openClass('quizzes');
  await clickButton(page, 'Write my own');
  await fillField(page, 'Title', 'Week 1');
  await fillField(page, 'Question', 'Hoy ___ en casa.');
  await fillField(page, 'Option 1', 'soy');
  await fillField(page, 'Option 2', 'estoy');
  await page.getByLabel('Option 2 is right').check();
  await clickButton(page, 'Set quiz');
  await page.getByRole('link', { name: 'Week 1' }).click();

  const [{ id }] = (await student.getMyClass()).schoolClass.quizzes;
  await student.answerQuizQuestion({ classId, id, questionIndex: 0, optionIndex: 1, localDate: '2027-03-01' });

  expect(await page.getByRole('row', { name: 'Handed in' }).innerText()).toMatch(/Student 1\s+Handed in\s+1\/1/);
});

it('keeps a half-written quiz over a reload', async () => {
  const { page } = await openClass('quizzes');
  await clickButton(page, 'Write my own');
  await fillField(page, 'Question', 'Hoy ___ en casa.');

  await page.reload();

  expect(await page.getByRole('textbox', { name: 'Question' }).inputValue()).toBe('Hoy ___ en casa.');
});

it('runs a live game for students on real sockets', async () => {
  const { page, student, classId, code } = await openClass('play');
  const students = [student, await createStudent(server, code, 'Student 2')];
  await page.getByRole('combobox', { name: 'Ask about' }).selectOption('Presente');
  await page.getByRole('spinbutton', { name: 'Questions' }).fill('1');
  await page.getByRole('combobox', { name: 'Seconds a question' }).selectOption('60');
  await clickButton(page, 'Open lobby');
  await page.getByText('Waiting for players').waitFor();
  const { id, questions } = await server.database
    .selectFrom('classGames')
    .selectAll()
    .where('classId', '=', classId)
    .executeTakeFirst();
  const sockets = await Promise.all(students.map((user) => openReadySocket(server, user, gameSocket, { classId, id })));
  await page.getByText('2 players').waitFor();

  await page.keyboard.press('Enter');
  await page.getByText(questions[0].prompt).waitFor();
  const { answerIndex } = questions[0];
  await students[0].answerGameQuestion({ classId, id, questionIndex: 0, optionIndex: Math.abs(answerIndex - 1) });
  await students[1].answerGameQuestion({ classId, id, questionIndex: 0, optionIndex: answerIndex });
  await clickButton(page, 'Show results');

  await page.getByText('Final results').waitFor();
  expect(await page.getByRole('listitem').allTextContents()).toEqual(['1 Student 2 1000', '2 Student 1 0']);
  await waitUntil(() =>
    expect(sockets[1].messages.at(-1).view).toMatchObject({ phase: 'finished', player: { rank: 1 } }),
  );
});

describe('the button that advances a game', () => {
  async function openLobby() {
    const { teacher, key } = await createClassWithStudent(server);
    await teacher.createGame({ ...key, title: 'Week 1', questions: QUESTIONS, questionSeconds: 60, teamCount: 0 });
    const page = await openStudio(`/classes/${key.classId}/play/${key.id}`, teacher);
    await page.getByText('Waiting for players').waitFor();
    const advancedPhases = [];
    page.on(
      'request',
      (request) => request.url().endsWith('/advance') && advancedPhases.push(request.postDataJSON().phase),
    );
    return { page, advancedPhases };
  }

  /** Every earlier request has been sent by the time this one is answered. */
  async function endGame(page) {
    await page.getByRole('button', { name: 'End game: Week 1' }).click();
    await clickButton(page, 'End game');
    await page.getByText('Final results').waitFor();
  }

  it('counts a double click once', async () => {
    const { page, advancedPhases } = await openLobby();
    await clickButton(page, 'Start');

    await page.getByRole('button', { name: 'Show answer' }).dispatchEvent('click', { detail: 2 });
    await endGame(page);

    expect(advancedPhases).toEqual(['lobby']);
  });

  it('counts a held Enter once', async () => {
    const { page, advancedPhases } = await openLobby();
    await page.keyboard.down('Enter');
    await page.getByRole('button', { name: 'Show answer' }).waitFor();

    await page.keyboard.down('Enter');
    await endGame(page);

    expect(advancedPhases).toEqual(['lobby']);
  });
});

it('exports results as CSV, in which a name stays text', async () => {
  const { teacher, key } = await createClassWithResults();
  const page = await openStudio(`/classes/${key.classId}/quizzes/${key.id}`, teacher);

  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Export CSV')]);

  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    '\uFEFFStudent,Status,Right answers,Hoy ___ en casa.,el perro',
    `"'=1+1",In progress,0,soy,`,
    'Student 1,Not started,0,,',
  ]);
});

it.each([
  ['play', 'light', 'How it works'],
  ['play/:id', 'dark', 'Waiting for players…'],
  ['resources', 'dark', 'New resource'],
  ['quizzes/:id', 'light', 'By student'],
  ['mistakes', 'dark', 'What to teach next'],
  ['students', 'light', '2 students'],
])('passes axe on %s in the %s theme', async (section, colorScheme, heading) => {
  const { teacher, key } = await createClassWithResults();
  await teacher.createGame({ ...key, title: 'Week 1', questions: QUESTIONS, questionSeconds: 20, teamCount: 0 });

  const page = await openStudio(`/classes/${key.classId}/${section.replace(':id', key.id)}`, teacher, { colorScheme });

  await page.getByRole('heading', { name: heading }).waitFor();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
