import { randomUUID } from 'node:crypto';
import type { endpoints, RequestInput } from '@coach/contract';
import { createSchoolClass, createStudent } from './fixtures';
import type { TestServer } from './startTestServer';

export const QUESTIONS: RequestInput<typeof endpoints.createQuiz>['questions'] = [
  { prompt: 'Hoy ___ en casa.', options: ['soy', 'estoy'], answerIndex: 1, pattern: 'ser_estar' },
  { prompt: 'el perro', options: ['dog', 'cat'], answerIndex: 0 },
];

/** A class with one student. key identifies an item that the test may create. */
export async function createClassWithStudent(server: TestServer, memberLimit?: number) {
  const schoolClass = await createSchoolClass(server, memberLimit);
  const student = await createStudent(server, schoolClass.code, 'Student 1');
  return { ...schoolClass, student, key: { classId: schoolClass.classId, id: randomUUID() } };
}
