import { readFile } from 'node:fs/promises';
import { endpoints } from '@coach/contract';
import { expect, it } from 'vitest';
import {
  clickButton,
  dropNextResponse,
  fillField,
  listAccessibilityViolations,
  setUpStudio,
} from '../../../test/browser';

const { openClass, openClassWithResults } = setUpStudio();

async function writeQuiz(page) {
  await clickButton(page, 'Write my own');
  await fillField(page, 'Title', 'Week 1');
  await fillField(page, 'Question', 'Hoy ___ en casa.');
  await fillField(page, 'Option 1', 'soy');
  await fillField(page, 'Option 2', 'estoy');
  await page.getByLabel('Option 2 is right').check();
}

it('creates a quiz in the editor and shows its result', async () => {
  const { page, student, classId } = await openClass('quizzes');
  await writeQuiz(page);
  await clickButton(page, 'Set quiz');
  await page.getByRole('link', { name: 'Week 1' }).click();

  const [{ id }] = (await student.getMyClass()).schoolClass.quizzes;
  await student.answerQuizQuestion({ classId, id, questionIndex: 0, optionIndex: 1, localDate: '2027-03-01' });

  expect(await page.getByRole('row', { name: 'Handed in' }).innerText()).toMatch(/Student 1\s+Handed in\s+1\/1/);
});

it('keeps a quiz draft after a reload', async () => {
  const { page } = await openClass('quizzes');
  await clickButton(page, 'Write my own');
  await fillField(page, 'Question', 'Hoy ___ en casa.');

  await page.reload();

  expect(await page.getByRole('textbox', { name: 'Question' }).inputValue()).toBe('Hoy ___ en casa.');
});

it('stores an answer key that was corrected after a lost response', async () => {
  const { page, teacher, classId } = await openClass('quizzes');
  await writeQuiz(page);
  await dropNextResponse(page, endpoints.createQuiz);
  await clickButton(page, 'Set quiz');
  await page.getByText('may already have been saved').waitFor();

  await page.getByLabel('Option 1 is right').check();
  await clickButton(page, 'Set quiz');

  await page.getByText('Write my own').waitFor();
  const { quizzes } = await teacher.getClass({ classId });
  expect(quizzes).toHaveLength(1);
  expect(await teacher.getQuizResults({ classId, id: quizzes[0].id })).toMatchObject({
    questions: [{ answerIndex: 0 }],
  });
});

it('exports results as CSV, in which a name stays text', async () => {
  const page = await openClassWithResults('quizzes/:id');

  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Export CSV')]);

  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    '\uFEFFStudent,Status,Right answers,Hoy ___ en casa.,el perro',
    `"'=1+1",In progress,0,soy,`,
    'Student 1,Not started,0,,',
  ]);
});

it('passes axe on the results in the light theme', async () => {
  const page = await openClassWithResults('quizzes/:id', { colorScheme: 'light' });

  expect(await listAccessibilityViolations(page, 'By student')).toEqual([]);
});
