import { randomUUID } from 'node:crypto';
import { listExamQuestions } from '@coach/content';
import { expect, it } from 'vitest';
import { createClassWithStudent, setUpSharedServer } from '../../../../test/classes';
import { createSchoolClass } from '../../../../test/fixtures';
import { updateReport } from '../../exam/queries';

const REPORT = { isComplete: true, estimatedMark: 70, rolePlayMark: null, criteria: [], answers: [], tips: [] };
const [QUESTION] = listExamQuestions();

const server = setUpSharedServer();

async function storeReport(student, homeworkId?: string) {
  const id = randomUUID();
  await student.createExamAttempt({
    id,
    homeworkId,
    mode: 'single',
    contentId: QUESTION.id,
    examLevel: 'higher',
    localDate: '2027-03-01',
  });
  await updateReport(server.database, student.userId, id, REPORT, 2);
}

async function setHomework() {
  const schoolClass = await createClassWithStudent(server);
  await schoolClass.teacher.createHomework({ ...schoolClass.key, topicId: QUESTION.topic, dueDate: null });
  return schoolClass;
}

it("shows the teacher the homework's report and not the student's own practice", async () => {
  const { teacher, student, key } = await setHomework();

  await storeReport(student, key.id);
  await storeReport(student);

  expect(await teacher.listHomeworkReports(key)).toMatchObject([{ attempts: [{ report: REPORT }] }]);
});

it('counts a student with two reports as finished once', async () => {
  const { teacher, student, key } = await setHomework();

  await storeReport(student, key.id);
  await storeReport(student, key.id);

  expect((await teacher.getClass(key)).homework).toMatchObject([{ finishedCount: 1 }]);
  expect((await student.getMyClass()).schoolClass.homework).toMatchObject([{ isFinished: true }]);
});

it('does not count one question as a finished mock', async () => {
  const { teacher, student, key } = await createClassWithStudent(server);
  await teacher.createHomework({ ...key, topicId: null, dueDate: null });

  await storeReport(student, key.id);

  expect((await teacher.getClass(key)).homework).toMatchObject([{ finishedCount: 0 }]);
});

it('shows neither teacher the report of a student who has changed class', async () => {
  const { teacher, student, key } = await setHomework();
  const newClass = await createSchoolClass(server);
  await storeReport(student, key.id);

  await student.leaveClass(key);
  await student.joinClass({ code: newClass.code, displayName: 'Student 1' });

  expect(await teacher.listHomeworkReports(key)).toEqual([]);
  expect(await newClass.teacher.listHomeworkReports({ ...key, classId: newClass.classId })).toMatchObject([
    { attempts: [] },
  ]);
});
