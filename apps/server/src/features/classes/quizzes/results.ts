import { requireFound, type ClassItemKey, type QuizResults } from '@coach/contract';
import type { Database } from '../../../database/schema';
import { listStudents } from '../common/queries';
import { findQuiz, listQuizAnswers } from './queries';

/** Covers current members only. */
export async function getQuizResults(database: Database, key: ClassItemKey): Promise<QuizResults> {
  const quiz = requireFound(await findQuiz(database, key));
  const allAnswers = await listQuizAnswers(database, { quizId: key.id });
  const students = (await listStudents(database, key.classId)).map((student) => {
    const answers = allAnswers.filter(({ userId }) => userId === student.userId);
    return {
      ...student,
      optionIndexes: quiz.questions.map(
        (_, index) => answers.find(({ questionIndex }) => questionIndex === index)?.optionIndex ?? null,
      ),
      correctCount: answers.filter(({ isCorrect }) => isCorrect).length,
      lastAnsweredAt: answers.at(-1)?.answeredAt.toISOString() ?? null,
    };
  });
  return { ...quiz, students };
}
