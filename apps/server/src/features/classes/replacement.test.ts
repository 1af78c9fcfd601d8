// A create request that repeats a stored id, as the studio sends after a lost response and an edit.
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createClassWithStudent, QUESTIONS } from '../../../test/classes';
import { setUpSharedServer } from '../../../test/createTestServer';
import { createSchoolClass } from '../../../test/fixtures';

const server = setUpSharedServer();

const QUIZ = { title: 'Week 1', dueDate: null, questions: QUESTIONS };
const GAME = { title: 'Week 1', questions: QUESTIONS, questionSeconds: 20, teamCount: 0 };
const LINK = { title: 'Week 1', content: { kind: 'link', url: 'https://example.com/' } };
const localDate = '2027-03-01';

it.each([
  ['createPost', { body: 'Lunes' }, { body: 'Martes' }, 'posts'],
  ['createQuiz', QUIZ, { title: 'Week 2' }, 'quizzes'],
  ['createResource', LINK, { title: 'Week 2' }, 'resources'],
  ['createHomework', { topicId: null, dueDate: null }, { dueDate: '2027-03-05' }, 'homework'],
  ['createGame', GAME, { title: 'Week 2' }, 'game'],
])('%s replaces the stored item', async (name, input, changes, field) => {
  const { teacher, key } = await createClassWithStudent(server);
  await teacher[name]({ ...key, ...input });

  await teacher[name]({ ...key, ...input, ...changes });

  expect([(await teacher.getClass(key))[field]].flat()).toMatchObject([changes]);
});

it('createClass replaces the name and keeps the code', async () => {
  const { teacher, classId, code } = await createSchoolClass(server);

  await teacher.createClass({ id: classId, name: 'Sixth year' });

  expect(await teacher.listClasses()).toMatchObject([{ name: 'Sixth year', code }]);
});

it("does not rename another teacher's class", async () => {
  const { classId } = await createSchoolClass(server);
  const { teacher } = await createSchoolClass(server);

  await expect(teacher.createClass({ id: classId, name: 'Mine' })).rejects.toThrow('forbidden');
});

it("does not replace another class's item", async () => {
  const { teacher, key } = await createClassWithStudent(server);
  const { teacher: otherTeacher, classId } = await createSchoolClass(server);
  await teacher.createPost({ ...key, body: 'Lunes' });

  await expect(otherTeacher.createPost({ classId, id: key.id, body: 'Martes' })).rejects.toThrow('not_found');
});

async function createAnsweredQuiz() {
  const { teacher, student, key } = await createClassWithStudent(server);
  await teacher.createQuiz({ ...key, ...QUIZ });
  await student.answerQuizQuestion({ ...key, questionIndex: 0, optionIndex: 0, localDate });
  return { teacher, key };
}

it('regrades stored answers with a corrected answer key', async () => {
  const { teacher, key } = await createAnsweredQuiz();

  await teacher.createQuiz({ ...key, ...QUIZ, questions: [{ ...QUESTIONS[0], answerIndex: 0 }] });

  expect((await teacher.getQuizResults(key)).students).toMatchObject([{ correctCount: 1 }]);
});

it('refuses to replace a question that has an answer', async () => {
  const { teacher, key } = await createAnsweredQuiz();

  await expect(teacher.createQuiz({ ...key, ...QUIZ, questions: [QUESTIONS[1]] })).rejects.toThrow('item_in_use');
});

it('refuses to replace a game that has started', async () => {
  const { teacher, key } = await createClassWithStudent(server);
  await teacher.createGame({ ...key, ...GAME });
  await teacher.advanceGame({ ...key, phase: 'lobby', questionIndex: 0 });

  await expect(teacher.createGame({ ...key, ...GAME, teamCount: 2 })).rejects.toThrow('item_in_use');
});

it('refuses to replace the topic of homework that has an attempt', async () => {
  const { teacher, student, key } = await createClassWithStudent(server);
  const [{ id: topicId }] = (await teacher.getCourseCatalog()).examTopics;
  await teacher.createHomework({ ...key, topicId: null, dueDate: null });
  await student.createExamAttempt({
    id: randomUUID(),
    localDate,
    mode: 'mock',
    examLevel: 'higher',
    homeworkId: key.id,
  });

  await expect(teacher.createHomework({ ...key, topicId, dueDate: null })).rejects.toThrow('item_in_use');
});
