import { fillGap, GAP } from '@coach/content';
import { requireFound } from '@coach/contract';
import type { ClassItemKey, ClassQuestion, endpoints, LearnerQuiz, ParsedInput } from '@coach/contract';
import { MAX_EVENT_TEXT_LENGTH, type EventDraft } from '@coach/domain';
import { lockUser } from '../../../database/lockUser';
import type { Database } from '../../../database/schema';
import type { Dependencies } from '../../../dependencies';
import { recordEvents } from '../../progress/service';
import { addClassItem, alertStudents } from '../common/items';
import { publishClassEvent } from '../common/events';
import { findQuiz, insertQuizAnswer, listQuizAnswers } from './queries';
import { omitAnswer, requireAnsweredQuestion } from './questions';

const NEW_QUIZ_LABELS = { en: 'New quiz', es: 'Nuevo cuestionario', pt: 'Novo quiz' };

export async function createQuiz(
  dependencies: Dependencies,
  quiz: ParsedInput<typeof endpoints.createQuiz>,
): Promise<void> {
  const row = { ...quiz, questions: JSON.stringify(quiz.questions) };
  const isNew = await addClassItem(dependencies.database, 'quiz', row);
  if (isNew) await alertStudents(dependencies, quiz.classId, (uiLang) => `${NEW_QUIZ_LABELS[uiLang]}: ${quiz.title}`);
}

export async function getLearnerQuiz(database: Database, userId: string, key: ClassItemKey): Promise<LearnerQuiz> {
  const { title, questions } = requireFound(await findQuiz(database, key));
  const answers = await listQuizAnswers(database, { quizId: key.id, userId });
  return {
    title,
    questions: questions.map((question, index) => {
      const answer = answers.find(({ questionIndex }) => questionIndex === index);
      const result = answer ? { optionIndex: answer.optionIndex, answerIndex: question.answerIndex } : null;
      return { ...omitAnswer(question), result };
    }),
  };
}

function createAnswerDrafts(
  { prompt, options, answerIndex, pattern }: ClassQuestion,
  optionIndex: number,
): EventDraft[] {
  if (!pattern) return [];
  if (optionIndex === answerIndex) return [{ type: 'patternAnsweredCorrectly', pattern }];

  function buildSentence(option: string = ''): string {
    return (prompt.includes(GAP) ? fillGap(prompt, option) : `${prompt} → ${option}`).slice(0, MAX_EVENT_TEXT_LENGTH);
  }
  const text = buildSentence(options[optionIndex]);
  return [{ type: 'mistakeMade', pattern, text, correctedText: buildSentence(options[answerIndex]) }];
}

export async function answerQuizQuestion(
  { database, clock }: Dependencies,
  userId: string,
  input: ParsedInput<typeof endpoints.answerQuizQuestion>,
): Promise<void> {
  const { classId, id: quizId, questionIndex, optionIndex, localDate } = input;
  const { questions } = requireFound(await findQuiz(database, input));
  const question = requireAnsweredQuestion(questions, input);
  const now = clock.now();

  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const answers = await listQuizAnswers(transaction, { quizId, userId });
    if (answers.some((answer) => answer.questionIndex === questionIndex)) return;

    const isCorrect = optionIndex === question.answerIndex;
    await insertQuizAnswer(transaction, { quizId, userId, questionIndex, optionIndex, isCorrect, answeredAt: now });
    const drafts = createAnswerDrafts(question, optionIndex);
    if (answers.length + 1 === questions.length) {
      drafts.push({ type: 'activityFinished', kind: 'drill' });
      await publishClassEvent(transaction, { type: 'studentsChanged', classId });
    }
    await recordEvents(transaction, userId, drafts, { now, localDate });
  });
}
