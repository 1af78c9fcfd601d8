import { randomUUID } from 'node:crypto';
import { getHeadword, listItems } from '@coach/content';
import type { ClassItemKey, ClassQuestion, ClassSummary } from '@coach/contract';
import { formatLocalDate } from '@coach/domain';
import { addDays } from 'date-fns/addDays';
import type { Dependencies } from '../src/dependencies';
import { createPost } from '../src/features/classes/board/service';
import { createHomework } from '../src/features/classes/homework/service';
import { joinClass } from '../src/features/classes/membership/service';
import { generateQuestions } from '../src/features/classes/teaching/generateQuestions';
import { answerQuizQuestion, createQuiz } from '../src/features/classes/quizzes/service';
import { createResource } from '../src/features/classes/resources/service';
import { getClassSummary, listClasses } from '../src/features/classes/teaching/queries';
import { createClass, makeTeacher } from '../src/features/classes/teaching/service';
import { upsertUser } from '../src/features/session/queries';
import { appendEvents } from '../src/features/progress/eventQueries';
import { simulateHistory } from './simulateHistory';

export const DEMO_TEACHER_EMAIL = 'teacher@example.com';
const STUDENT_COUNT = 6;

interface DemoQuiz {
  key: ClassItemKey;
  questions: ClassQuestion[];
}

async function seedContent(dependencies: Dependencies, classId: string): Promise<DemoQuiz> {
  const createKey = (): ClassItemKey => ({ classId, id: randomUUID() });
  const words = listItems('A1')
    .filter(({ topic, kind }) => topic === 'school' && kind !== 'phrase')
    .map((item) => ({ es: getHeadword(item), meaning: item.en }));
  await createResource(dependencies.database, {
    ...createKey(),
    title: 'El instituto',
    content: { kind: 'wordList', words },
  });
  await createPost(dependencies, { ...createKey(), body: "¡Bienvenidos! This week's words are under Resources." });

  const source = { kind: 'tense', tense: 'preterite' } as const;
  const questions = await generateQuestions(dependencies, { classId, source, questionCount: 6, uiLang: 'en' });
  const key = createKey();
  const dueDate = formatLocalDate(addDays(dependencies.clock.now(), 7));
  await createQuiz(dependencies, { ...key, title: 'El pretérito', dueDate, questions });
  await createHomework(dependencies, { ...createKey(), topicId: 'exam-family', unitId: null, answerCount: 3, dueDate });
  return { key, questions };
}

async function seedStudent(
  dependencies: Dependencies,
  code: string,
  quiz: DemoQuiz,
  studentNumber: number,
): Promise<void> {
  const { database, clock } = dependencies;
  const dayCount = 4 * studentNumber;
  const startTime = addDays(clock.now(), -dayCount);
  const userId = await upsertUser(database, `student${studentNumber}@example.com`, startTime);
  await appendEvents(database, userId, simulateHistory(startTime, dayCount));
  await joinClass(dependencies, userId, { code, displayName: `Student ${studentNumber}` });

  const localDate = formatLocalDate(clock.now());
  const answeredQuestions = quiz.questions.slice(0, 3 * (studentNumber - 1));
  for (const [questionIndex, { answerIndex, options }] of answeredQuestions.entries()) {
    const isCorrect = (studentNumber + questionIndex) % 4 !== 0;
    const optionIndex = isCorrect ? answerIndex : (answerIndex + 1) % options.length;
    await answerQuizQuestion(dependencies, userId, { ...quiz.key, questionIndex, optionIndex, localDate });
  }
}

/** Seeds once, and returns the demo teacher's open class, if there still is one. */
export async function seedDemoClass(dependencies: Dependencies): Promise<ClassSummary | undefined> {
  const { database } = dependencies;
  const teacher = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', DEMO_TEACHER_EMAIL)
    .executeTakeFirst();
  if (teacher) return (await listClasses(database, teacher.id)).find(({ isActive }) => isActive);

  const classId = randomUUID();
  await createClass(dependencies, await makeTeacher(dependencies, DEMO_TEACHER_EMAIL), {
    id: classId,
    name: 'Demo class',
  });
  const demoClass = await getClassSummary(database, classId);
  const quiz = await seedContent(dependencies, classId);
  for (let studentNumber = 1; studentNumber <= STUDENT_COUNT; studentNumber++) {
    await seedStudent(dependencies, demoClass.code, quiz, studentNumber);
  }
  return demoClass;
}
