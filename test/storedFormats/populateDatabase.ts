import { randomUUID } from 'node:crypto';
import { createTestCardReceipt } from '../../apps/server/test/client';
import { createSchoolClass } from '../../apps/server/test/fixtures';
import { populateAccount } from '../../apps/server/test/populateAccount';
import { ROLE_PLAY_CARD } from '../../apps/server/test/rolePlayCard';

/** Uses each feature that stores data, and returns the requests that read it back, as [client, endpoint, input]. */
export async function populateDatabase(server, learner) {
  const { id, examId } = await populateAccount(server, learner, 'Mi casa es muy bonito y tiene un jardín.');
  await learner.endLiveSession({ id, uiLang: 'en' });
  await learner.getExamReport({ id: examId, uiLang: 'en' });
  await learner.askCoach({ id: randomUUID(), kind: 'quiz', focus: { text: 'El perro come.' }, uiLang: 'en' });
  await learner.recordPurchase(createTestCardReceipt(learner.userId, 'live_minutes_10', server.clock.now()));
  await learner.recordPurchase(createTestCardReceipt(learner.userId, 'premium_monthly', server.clock.now()));
  await learner.registerPushToken({ token: 'ExponentPushToken[fixture]', uiLang: 'en', timeZone: 'Europe/Dublin' });

  const { teacher, classId, code } = await createSchoolClass(server);
  const key = { classId, id };
  const questions = [{ prompt: 'el perro', options: ['dog', 'cat'], answerIndex: 0 }];
  const content = { kind: 'wordList', words: [{ es: 'el pupitre', meaning: 'desk' }] };
  await learner.joinClass({ code, displayName: 'Student 1' });
  await teacher.createPost({ ...key, body: 'Mañana hay examen.' });
  await teacher.createResource({ ...key, title: 'El instituto', content });
  await teacher.createHomework({ ...key, topicId: 'exam-family', dueDate: '2027-03-08' });
  await teacher.saveHomeworkComment({ ...key, userId: learner.userId, comment: 'Añade una razón.' });
  await teacher.saveClassRolePlay({ ...key, card: ROLE_PLAY_CARD });
  await teacher.createGame({ ...key, title: 'Animales', questions, questionSeconds: 20, teamCount: 0 });
  await teacher.createQuiz({ ...key, title: 'Animales', dueDate: '2027-03-08', questions });
  await learner.answerQuizQuestion({ ...key, questionIndex: 0, optionIndex: 0, localDate: '2027-03-01' });

  return [
    [learner, 'getEntitlements'],
    [learner, 'getBillingDetails'],
    [learner, 'listChatExchanges'],
    [learner, 'getSkillAttempt', { id }],
    [learner, 'listPictures'],
    [learner, 'listLiveSessions'],
    [learner, 'endLiveSession', { id, uiLang: 'en' }],
    [learner, 'listExamAttempts'],
    [learner, 'getExamReport', { id: examId, uiLang: 'en' }],
    [learner, 'getMyClass'],
    [learner, 'getWordList', key],
    [teacher, 'getClass', { classId }],
    [teacher, 'getQuizResults', key],
  ];
}
