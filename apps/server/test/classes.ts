import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, vi } from 'vitest';
import { openSocket } from './client';
import { startPooledServer } from './createTestServer';
import { createSchoolClass, createStudent } from './fixtures';

export const QUESTIONS = [
  { prompt: 'Hoy ___ en casa.', options: ['soy', 'estoy'], answerIndex: 1, pattern: 'ser_estar' },
  { prompt: 'el perro', options: ['dog', 'cat'], answerIndex: 0 },
];

/** One server for the tests of a file. Each test makes its own class and accounts. */
export function setUpSharedServer() {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startPooledServer()));
  afterAll(() => server.stop());
  return server;
}

/** A class with one student. key identifies an item that the test may create. */
export async function createClassWithStudent(server, memberLimit?: number) {
  const schoolClass = await createSchoolClass(server, memberLimit);
  const student = await createStudent(server, schoolClass.code, 'Student 1');
  return { ...schoolClass, student, key: { classId: schoolClass.classId, id: randomUUID() } };
}

export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 20_000, interval: 5 });
}

/** Resolves once the server has sent its first message. */
export async function openReadySocket(server, { token }, endpoint, input) {
  const socket = openSocket(server, token, endpoint, input);
  await waitUntil(() => expect(socket.messages).not.toEqual([]));
  return socket;
}
