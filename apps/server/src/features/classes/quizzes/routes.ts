import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import type { ClassRouter } from '../common/classRouter';
import { getQuizResults } from './results';
import { answerQuizQuestion, createQuiz, getLearnerQuiz } from './service';

export function addQuizRoutes(router: ClassRouter, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.addClassCommand('author', endpoints.createQuiz, (input) => createQuiz(dependencies, input));
  router.addClassQuery('teacher', endpoints.getQuizResults, (key) => getQuizResults(database, key));
  router.addClassQuery('student', endpoints.getQuiz, (key, userId) => getLearnerQuiz(database, userId, key));
  router.addClassQuery('student', endpoints.answerQuizQuestion, async (input, userId) => {
    await answerQuizQuestion(dependencies, userId, input);
    return getLearnerQuiz(database, userId, input);
  });
}
