import { listExamQuestions, listExamTopics, listUnits } from '@coach/content';
import { classSocket, isHandedInLate, MAX_HOMEWORK_ANSWER_COUNT } from '@coach/contract';
import { describe, expect, it } from 'vitest';
import { createEvent } from '../../../../../../packages/domain/test/events';
import { createClassWithStudent } from '../../../../test/classes';
import { setUpSharedServer } from '../../../../test/createTestServer';
import { answerExamQuestion, typeExamAnswers } from '../../../../test/examAnswers';
import { createLearner, createSchoolClass, createStudent } from '../../../../test/fixtures';
import { openReadySocket, waitUntil } from '../../../../test/polling';

const server = setUpSharedServer();

async function setHomework(assignment = {}) {
  const schoolClass = await createClassWithStudent(server);
  await schoolClass.teacher.createHomework({
    ...schoolClass.key,
    topicId: 'exam-family',
    dueDate: null,
    ...assignment,
  });
  return schoolClass;
}

const getOwnHomework = async (student) => (await student.getMyClass()).schoolClass.homework[0];

it("shows the teacher the homework's report and not the student's own practice", async () => {
  const { teacher, student, key } = await setHomework();

  await answerExamQuestion(server, student, 'exam-family-01', key.id);
  await answerExamQuestion(server, student, 'exam-family-02');

  expect(await teacher.listHomeworkReports(key)).toMatchObject([
    { attempts: [{ report: { answers: [{ prompt: { questionId: 'exam-family-01' } }] } }] },
  ]);
});

it.each([
  ['the same question', 'exam-family-01', { doneCount: 1, isFinished: false }],
  ['another topic', 'exam-sport-01', { doneCount: 1, isFinished: false }],
  ['another question', 'exam-family-02', { doneCount: 2, isFinished: true }],
])('counts the second of two answers when it is to %s', async (_, questionId, expected) => {
  const { student, key } = await setHomework({ answerCount: 2 });

  await answerExamQuestion(server, student, 'exam-family-01', key.id);
  await answerExamQuestion(server, student, questionId, key.id);

  expect(await getOwnHomework(student)).toMatchObject({ ...expected, requiredCount: 2 });
});

it('cannot need more answers than a topic has at Ordinary Level', () => {
  const counts = listExamTopics().map(
    ({ id }) => listExamQuestions('ordinary').filter(({ topic }) => topic === id).length,
  );

  expect(Math.min(...counts)).toBeGreaterThanOrEqual(MAX_HOMEWORK_ANSWER_COUNT);
});

it('hands work in with no request for its report', async () => {
  const { teacher, student, key } = await setHomework();

  await typeExamAnswers(server, student, { contentId: 'exam-family-01', homeworkId: key.id });

  await waitUntil(async () => expect((await teacher.getClass(key)).homework).toMatchObject([{ finishedCount: 1 }]));
});

it('hands in a mock that was begun outside the homework and resumed from it', async () => {
  const { student, key } = await setHomework({ topicId: null });
  const id = await typeExamAnswers(server, student, { mode: 'mock' }, 1);

  await typeExamAnswers(server, student, { id, mode: 'mock', homeworkId: key.id });

  await waitUntil(async () => expect(await getOwnHomework(student)).toMatchObject({ doneCount: 12, isFinished: true }));
});

it('does not count an answer from before its author joined the class', async () => {
  const { key, code } = await setHomework();
  const learner = await createLearner(server);

  await answerExamQuestion(server, learner, 'exam-family-01', key.id);
  await learner.joinClass({ code, displayName: 'Latecomer' });

  expect(await getOwnHomework(learner)).toMatchObject({ doneCount: 0 });
});

it('does not count one question as a finished mock', async () => {
  const { teacher, student, key } = await setHomework({ topicId: null });

  await answerExamQuestion(server, student, 'exam-family-01', key.id);

  expect((await teacher.getClass(key)).homework).toMatchObject([{ finishedCount: 0 }]);
});

it("tells the teacher's open page of work that is handed in", async () => {
  const { teacher, student, key, classId } = await setHomework();
  const socket = await openReadySocket(server, teacher, classSocket, { classId });

  await answerExamQuestion(server, student, 'exam-family-01', key.id);

  await waitUntil(() => expect(socket.messages).toContainEqual({ type: 'changed', isContentOnly: false }));
});

it.each([
  [{ type: 'activityFinished', kind: 'lesson' }, '2027-02-27'],
  [{ type: 'lessonSkipped' }, null],
])('after %j for a unit, has it handed in on %s', async (draft, expected) => {
  const [{ id: unitId }] = listUnits('A1');
  const { teacher, student, key } = await setHomework({ topicId: null, unitId });

  await student.sync({ cursor: 0, events: [createEvent('2027-02-27', { ...draft, contentId: unitId })] });

  expect(await teacher.listHomeworkReports(key)).toMatchObject([{ finishedAt: expected }]);
});

it.each([
  ['2027-04-05T22:59:00.000Z', false],
  ['2027-04-05T23:01:00.000Z', true],
  ['2027-04-05', false],
  ['2027-04-06', true],
  [null, false],
])('takes work of %s, due on 5 April in Dublin, as late: %s', (finishedAt, expected) => {
  expect(isHandedInLate(finishedAt, '2027-04-05', 'Europe/Dublin')).toBe(expected);
});

describe('a comment', () => {
  async function leaveComment() {
    const schoolClass = await setHomework();
    const commentKey = { ...schoolClass.key, userId: schoolClass.student.userId };
    await schoolClass.teacher.saveHomeworkComment({ ...commentKey, comment: 'Add a reason.' });
    return { ...schoolClass, commentKey };
  }

  it('reaches its student only', async () => {
    const { student, code } = await leaveComment();
    const classmate = await createStudent(server, code);

    expect(await Promise.all([student, classmate].map(getOwnHomework))).toMatchObject([
      { comment: 'Add a reason.' },
      { comment: null },
    ]);
  });

  it('can be removed', async () => {
    const { teacher, student, commentKey } = await leaveComment();

    await teacher.saveHomeworkComment({ ...commentKey, comment: null });

    expect((await getOwnHomework(student)).comment).toBeNull();
  });

  it('is refused from the teacher of another class', async () => {
    const { commentKey } = await leaveComment();
    const { teacher, classId } = await createSchoolClass(server);

    await expect(teacher.saveHomeworkComment({ ...commentKey, classId, comment: 'Hi' })).rejects.toThrow('not_found');
  });
});

it('shows neither teacher the report of a student who has changed class', async () => {
  const { teacher, student, key } = await setHomework();
  const newClass = await createSchoolClass(server);
  await answerExamQuestion(server, student, 'exam-family-01', key.id);

  await student.leaveClass(key);
  await student.joinClass({ code: newClass.code, displayName: 'Student 1' });

  expect(await teacher.listHomeworkReports(key)).toEqual([]);
  await expect(newClass.teacher.listHomeworkReports({ ...key, classId: newClass.classId })).rejects.toThrow(
    'not_found',
  );
});
