import { isDeepStrictEqual } from 'node:util';
import { fillGap, GAP } from '@coach/content';
import { ApiError, requireFound } from '@coach/contract';
import type { ClassItemKey, ClassQuestion, endpoints, LearnerQuiz, ParsedInput } from '@coach/contract';
import { MAX_EVENT_TEXT_LENGTH, type EventDraft } from '@coach/domain';
import { lockUser } from '../../../database/lockUser';
import type { Database } from '../../../database/schema';
import type { Dependencies } from '../../../dependencies';
import { recordEvents } from '../../progress/service';
import { saveClassItem, alertStudents } from '../common/items';
import { publishClassEvent } from '../common/events';
import texts from '../common/texts.json';
import { findQuiz, insertQuizAnswer, listQuizAnswers, regradeAnswers } from './queries';
import { omitAnswer, requireAnsweredQuestion } from './questions';

type QuizInput = ParsedInput<typeof endpoints.createQuiz>;

function isSameQuestion(a: ClassQuestion | undefined, b: ClassQuestion | undefined): boolean {
  return a?.prompt === b?.prompt && isDeepStrictEqual(a?.options, b?.options);
}

/** A replacement can change the answerIndex of an answered question, but not its prompt or options. */
async function requireAnswersPreserved(transaction: Database, quiz: QuizInput): Promise<void> {
  const storedQuiz = await findQuiz(transaction, quiz, 'forNoKeyUpdate');
  if (!storedQuiz) return;
  for (const { questionIndex } of await listQuizAnswers(transaction, { quizId: quiz.id })) {
    if (!isSameQuestion(storedQuiz.questions[questionIndex], quiz.questions[questionIndex]))
      throw new ApiError('item_in_use');
  }
}

export async function createQuiz(dependencies: Dependencies, quiz: QuizInput): Promise<void> {
  const answerIndexes = quiz.questions.map(({ answerIndex }) => answerIndex);
  const isNew = await dependencies.database.transaction().execute(async (transaction) => {
    await requireAnswersPreserved(transaction, quiz);
    const isInserted = await saveClassItem(transaction, 'quiz', { ...quiz, questions: JSON.stringify(quiz.questions) });
    await regradeAnswers(transaction, quiz.id, answerIndexes);
    return isInserted;
  });
  if (isNew) await alertStudents(dependencies, quiz.classId, (uiLang) => `${texts.newQuiz[uiLang]}: ${quiz.title}`);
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
  const now = clock.now();

  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const { questions } = requireFound(await findQuiz(transaction, input, 'forShare'));
    const question = requireAnsweredQuestion(questions, input);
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
