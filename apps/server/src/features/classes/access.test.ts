import { randomUUID } from 'node:crypto';
import { classEndpoints, classSocket, gameSocket } from '@coach/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { createClassWithStudent, QUESTIONS } from '../../../test/classes';
import { createClient, openSocket } from '../../../test/client';
import { setUpSharedServer } from '../../../test/createTestServer';
import { createTestImage } from '../../../test/fakes';
import { createLearner, createStudent } from '../../../test/fixtures';
import { openReadySocket } from '../../../test/polling';
import { ROLE_PLAY_CARD } from '../../../test/rolePlayCard';

const ROUTES_WITHOUT_CLASS = ['listAds', 'getMyClass', 'joinClass', 'getCourseCatalog', 'listClasses', 'createClass'];
const STUDENT_ROUTES = ['checkClassCode', 'leaveClass', 'getQuiz', 'answerQuizQuestion', 'answerGameQuestion'];
const SHARED_ROUTES = ['getPostImage', 'getWordList', 'getResourceFile'];
// A new endpoint is in these two tables until it is listed above.
const CLASS_ROUTES = Object.keys(classEndpoints).filter((name) => !ROUTES_WITHOUT_CLASS.includes(name));
const TEACHER_ROUTES = CLASS_ROUTES.filter((name) => ![...STUDENT_ROUTES, ...SHARED_ROUTES].includes(name));
const SOCKETS = [classSocket, gameSocket];

const server = setUpSharedServer();
let callers, input, otherClassId;

beforeAll(async () => {
  const { teacher, student, code, key } = await createClassWithStudent(server);
  const otherClass = await createClassWithStudent(server);
  const [formerStudent, removedStudent] = [await createStudent(server, code), await createStudent(server, code)];
  await formerStudent.leaveClass(key);
  await teacher.removeStudent({ ...key, userId: removedStudent.userId });

  // Valid for every endpoint, since each ignores the fields that it does not know.
  input = {
    ...key,
    userId: student.userId,
    code,
    displayName: 'Student 1',
    comment: 'Comment',
    card: ROLE_PLAY_CARD,
    kind: 'post',
    title: 'Title',
    body: 'Body',
    imageBase64: (await createTestImage().png().toBuffer()).toString('base64'),
    content: { kind: 'wordList', words: [{ es: 'el perro', meaning: 'dog' }] },
    source: { kind: 'wordList', resourceId: key.id },
    questions: QUESTIONS,
    questionCount: 2,
    questionSeconds: 20,
    teamCount: 0,
    phase: 'lobby',
    questionIndex: 0,
    optionIndex: 0,
    topicId: null,
    dueDate: null,
    localDate: '2027-03-01',
    uiLang: 'en',
  };
  await Promise.all(
    ['createPost', 'createResource', 'createQuiz', 'createHomework', 'createGame'].map((name) => teacher[name](input)),
  );
  otherClassId = otherClass.classId;
  callers = {
    teacher,
    student,
    formerStudent,
    removedStudent,
    nonMember: await createLearner(server),
    otherStudent: otherClass.student,
    otherTeacher: otherClass.teacher,
  };
});

describe.each(['nonMember', 'otherStudent', 'formerStudent', 'removedStudent', 'otherTeacher'])('%s', (callerName) => {
  it.each(CLASS_ROUTES)('is refused %s', async (name) => {
    await expect(callers[callerName][name](input)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it.each(SOCKETS)('is refused $path and receives nothing', async (endpoint) => {
    const socket = openSocket(server, callers[callerName].token, endpoint, { classId: input.classId, id: input.id });

    expect(await socket.closePromise).toMatchObject({ code: 'forbidden' });
    expect(socket.messages).toEqual([]);
  });
});

it.each(Object.keys(classEndpoints))('refuses %s without a session', async (name) => {
  await expect(createClient(server)[name](input)).rejects.toMatchObject({ code: 'unauthenticated' });
});

it.each(TEACHER_ROUTES)('refuses %s to a student of the class', async (name) => {
  await expect(callers.student[name](input)).rejects.toMatchObject({ code: 'forbidden' });
});

it.each(STUDENT_ROUTES)('refuses %s to the teacher', async (name) => {
  await expect(callers.teacher[name](input)).rejects.toMatchObject({ code: 'forbidden' });
});

it.each(['listClasses', 'createClass'])('refuses %s to an account that is not a teacher', async (name) => {
  await expect(callers.nonMember[name]({ id: randomUUID(), name: 'Mine' })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

describe("an item's id under the caller's own class", () => {
  it.each([
    ['otherStudent', 'getPostImage'],
    ['otherStudent', 'getWordList'],
    ['otherStudent', 'getQuiz'],
    ['otherStudent', 'answerQuizQuestion'],
    ['otherStudent', 'answerGameQuestion'],
    ['otherTeacher', 'getQuizResults'],
    ['otherTeacher', 'generateQuestions'],
    ['otherTeacher', 'advanceGame'],
  ])('is not found when %s calls %s', async (callerName, name) => {
    const response = callers[callerName][name]({ ...input, classId: otherClassId });

    await expect(response).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is not found by the game socket', async () => {
    const socket = openSocket(server, callers.otherStudent.token, gameSocket, { classId: otherClassId, id: input.id });

    expect(await socket.closePromise).toMatchObject({ code: 'not_found' });
  });

  it('deletes nothing', async () => {
    await callers.otherTeacher.deleteClassItem({ ...input, classId: otherClassId });

    expect((await callers.teacher.getClass(input)).posts).toHaveLength(1);
  });
});

describe.each(SOCKETS)("a student's open $path", (endpoint) => {
  it.each([
    ['student', 'leaveClass'],
    ['teacher', 'removeStudent'],
    ['teacher', 'closeClass'],
  ])('ends when the %s calls %s', async (callerName, name) => {
    const schoolClass = await createClassWithStudent(server);
    const { teacher, student, key } = schoolClass;
    await teacher.createGame({ ...input, ...key });
    const socket = await openReadySocket(server, student, endpoint, key);

    await schoolClass[callerName][name]({ ...key, userId: student.userId });

    expect(await socket.closePromise).toMatchObject({ code: 'forbidden' });
  });
});
