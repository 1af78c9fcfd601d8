import { listTopics } from '@coach/content';
import { getVerbForms, PERSONS } from '@coach/spanish';
import { describe, expect, it } from 'vitest';
import { createClassWithStudent, QUESTIONS } from '../../../../test/classes';
import { setUpSharedServer } from '../../../../test/createTestServer';
import { loadProgress } from '../../progress/service';

const server = setUpSharedServer();

async function createQuiz() {
  const schoolClass = await createClassWithStudent(server);
  const { teacher, student, key } = schoolClass;
  await teacher.createQuiz({ ...key, title: 'Week 1', dueDate: '2027-03-05', questions: QUESTIONS });
  return {
    ...schoolClass,
    answerQuestion: (questionIndex, optionIndex) =>
      student.answerQuizQuestion({ ...key, questionIndex, optionIndex, localDate: '2027-03-01' }),
    generateQuestions: (source) => teacher.generateQuestions({ ...key, source, questionCount: 5, uiLang: 'en' }),
  };
}

it('gives the learner only the answers of questions that they have answered', async () => {
  const { answerQuestion } = await createQuiz();

  const { questions } = await answerQuestion(0, 0);

  expect(questions[0].result).toEqual({ optionIndex: 0, answerIndex: 1 });
  expect(questions[1]).toEqual({ prompt: 'el perro', options: ['dog', 'cat'], spanishPart: 'both', result: null });
});

it('keeps the first answer', async () => {
  const { answerQuestion } = await createQuiz();
  await answerQuestion(0, 0);

  expect((await answerQuestion(0, 1)).questions[0].result.optionIndex).toBe(0);
});

it('counts an incorrect answer as one mistake, even when it is sent twice', async () => {
  const { student, answerQuestion } = await createQuiz();

  await Promise.all([answerQuestion(0, 0), answerQuestion(0, 0)]);

  expect((await loadProgress(server.database, student.userId)).mistakes.ser_estar).toMatchObject({
    count: 1,
    examples: [{ text: 'Hoy soy en casa.', correctedText: 'Hoy estoy en casa.' }],
  });
});

describe('the teacher', () => {
  it('receives each answer of a student', async () => {
    const { teacher, key, answerQuestion } = await createQuiz();

    await answerQuestion(1, 0);

    expect((await teacher.getQuizResults(key)).students).toMatchObject([{ optionIndexes: [null, 0], correctCount: 1 }]);
  });

  it("receives activity and mistake counts, and none of the student's sentences", async () => {
    const { teacher, student, key, answerQuestion } = await createQuiz();

    await answerQuestion(0, 0);
    await answerQuestion(1, 0);

    expect((await teacher.getClassProgress(key)).students).toEqual([
      {
        userId: student.userId,
        displayName: 'Student 1',
        level: 'A1',
        score: 0,
        streak: 1,
        lastActiveDate: '2027-03-01',
        mistakeCounts: { ser_estar: 1 },
        readiness: expect.objectContaining({ 'exam-family': { written: 0, learned: 0, spoken: 0, percent: 0 } }),
      },
    ]);
  });

  it.each(['getQuizResults', 'getClassProgress'])('receives no data of a former member in %s', async (name) => {
    const { teacher, student, key, answerQuestion } = await createQuiz();
    await answerQuestion(0, 0);

    await student.leaveClass(key);

    expect((await teacher[name](key)).students).toEqual([]);
  });
});

describe('generated questions', () => {
  it('are generated from a topic', async () => {
    const { generateQuestions } = await createQuiz();

    expect(await generateQuestions({ kind: 'topic', topicId: listTopics()[0].id, level: 'A1' })).toHaveLength(5);
  });

  it('have an answer in the chosen tense', async () => {
    const { generateQuestions } = await createQuiz();

    const [{ prompt, options, answerIndex }] = await generateQuestions({ kind: 'tense', tense: 'preterite' });

    const forms = PERSONS.flatMap((person) => getVerbForms(prompt.split(' · ')[1], 'preterite', person));
    expect(forms).toContain(options[answerIndex]);
  });

  it("cover the class's mistake patterns", async () => {
    const { answerQuestion, generateQuestions } = await createQuiz();
    await answerQuestion(0, 0);

    const questions = await generateQuestions({ kind: 'mistakes', level: 'A1' });

    expect(questions.map(({ pattern }) => pattern)).toContain('ser_estar');
  });

  it('are refused while the class has no mistakes', async () => {
    const { generateQuestions } = await createQuiz();

    await expect(generateQuestions({ kind: 'mistakes', level: 'A1' })).rejects.toMatchObject({
      code: 'too_few_questions',
    });
  });

  it('never offer two words of a list that share a meaning', async () => {
    const { teacher, key, generateQuestions } = await createQuiz();
    const words = [
      { es: 'el coche', meaning: 'car' },
      { es: 'el carro', meaning: 'cart, car' },
      { es: 'el tren', meaning: 'train' },
    ];
    await teacher.createResource({ ...key, title: 'Transport', content: { kind: 'wordList', words } });

    const questions = await generateQuestions({ kind: 'wordList', resourceId: key.id });

    expect(questions.map(({ options }) => options.length)).toEqual([2, 2, 2]);
  });
});
