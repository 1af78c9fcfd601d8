import { randomUUID } from 'node:crypto';
import type { endpoints, RequestInput } from '@coach/contract';
import type { TestClient } from './client';
import { connectToSession } from './liveClient';
import type { TestServer } from './startTestServer';

type Student = TestClient & { token: string };
type AttemptInput = RequestInput<typeof endpoints.createExamAttempt>;

/** Creates or resumes an attempt, types up to answerCount answers and closes the socket. It asks for no report. */
export async function typeExamAnswers(
  server: TestServer,
  student: Student,
  attempt: Partial<AttemptInput>,
  answerCount = Infinity,
) {
  const input: AttemptInput = {
    id: randomUUID(),
    mode: 'single',
    examLevel: 'higher',
    localDate: '2027-03-01',
    ...attempt,
  };
  await student.createExamAttempt(input);
  const socket = await connectToSession(server, student, input.id);
  let turns = socket.initialTurns;
  for (let count = 0; count < answerCount && turns.at(-1)?.prompt?.kind !== 'closing'; count++) {
    socket.sendMessage({ type: 'typedTurn', id: randomUUID(), text: 'En mi familia somos cuatro personas.' });
    turns = await socket.waitForTurns();
  }
  socket.close();
  return input.id;
}

/** Answers one question, and resolves once its report is stored. */
export async function answerExamQuestion(server: TestServer, student: Student, contentId: string, homeworkId?: string) {
  const id = await typeExamAnswers(server, student, { contentId, homeworkId });
  await student.getExamReport({ id, uiLang: 'en' });
}
