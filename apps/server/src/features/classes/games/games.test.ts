import { randomUUID } from 'node:crypto';
import { gameSocket } from '@coach/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createClassWithStudent, QUESTIONS } from '../../../../test/classes';
import { setUpSharedServer } from '../../../../test/createTestServer';
import { createStudent } from '../../../../test/fixtures';
import { openReadySocket, waitUntil } from '../../../../test/polling';
import { computePoints, rankByPoints } from './rules';

const server = setUpSharedServer();
const GAME = { title: 'Week 1', questions: QUESTIONS, questionSeconds: 120, teamCount: 0 };

const expectView = (socket, expected) => waitUntil(() => expect(socket.messages.at(-1).view).toMatchObject(expected));

/** Resolves when the student's socket shows the first question. */
async function startGame(teamCount = 0) {
  const schoolClass = await createClassWithStudent(server);
  const { teacher, student, key } = schoolClass;
  const connectToGame = (user) => openReadySocket(server, user, gameSocket, key);
  const advanceFrom = (phase, questionIndex = 0) => teacher.advanceGame({ ...key, phase, questionIndex });
  const sendAnswer = (optionIndex) => student.answerGameQuestion({ ...key, questionIndex: 0, optionIndex });

  await teacher.createGame({ ...key, ...GAME, teamCount });
  const socket = await connectToGame(student);
  await advanceFrom('lobby');
  await expectView(socket, { phase: 'question' });
  return { ...schoolClass, socket, connectToGame, advanceFrom, sendAnswer };
}

it("computes points by the server's clock", async () => {
  const { socket, advanceFrom, sendAnswer } = await startGame();

  server.clock.advanceMinutes(1);
  await sendAnswer(1);
  await advanceFrom('question');

  await expectView(socket, { phase: 'reveal', answerIndex: 1, player: { points: 750, rank: 1 } });
});

it('hides the answer and its points until the reveal', async () => {
  const { socket, sendAnswer } = await startGame();

  await sendAnswer(1);

  await expectView(socket, { answerIndex: null, standings: [], player: { optionIndex: 1, points: 0 } });
});

it('counts only the first answer', async () => {
  const { teacher, connectToGame, advanceFrom, sendAnswer } = await startGame();

  await Promise.all([sendAnswer(1), sendAnswer(1)]);
  await sendAnswer(0);
  await advanceFrom('question');

  await expectView(await connectToGame(teacher), { standings: [{ points: 1000 }], host: { optionCounts: [0, 1] } });
});

it('refuses an answer after the deadline', async () => {
  const { sendAnswer } = await startGame();

  server.clock.advanceMinutes(2);

  await expect(sendAnswer(1)).rejects.toMatchObject({ code: 'question_closed' });
});

it('reveals the answer at the deadline with no teacher connected', async () => {
  const { student, socket, connectToGame } = await startGame();

  server.clock.advanceMinutes(2);
  await connectToGame(student);

  await expectView(socket, { phase: 'reveal' });
});

it('lists a finished game for the teacher', async () => {
  const { teacher, key } = await startGame();

  await teacher.endGame(key);

  expect((await teacher.getClass(key)).finishedGames).toMatchObject([{ id: key.id, title: 'Week 1' }]);
});

it('keeps the player of a phone that reconnects', async () => {
  const { student, socket, connectToGame, advanceFrom, sendAnswer } = await startGame();
  await sendAnswer(1);

  socket.close();
  await advanceFrom('question');
  await advanceFrom('reveal');

  await expectView(await connectToGame(student), {
    questionIndex: 1,
    standings: [{ name: 'Student 1' }],
    player: { points: 1000, optionIndex: null },
  });
});

it('skips no step when the teacher advances twice', async () => {
  const { teacher, connectToGame, advanceFrom } = await startGame();

  await Promise.all([advanceFrom('question'), advanceFrom('question')]);

  await expectView(await connectToGame(teacher), { phase: 'reveal', questionIndex: 0 });
});

it('assigns teams round-robin and scores each by its mean', async () => {
  const { code, socket, connectToGame, advanceFrom, sendAnswer } = await startGame(2);
  await connectToGame(await createStudent(server, code, 'Student 2'));
  await connectToGame(await createStudent(server, code, 'Student 3'));

  await sendAnswer(1);
  await advanceFrom('question');

  await expectView(socket, {
    teams: [
      { name: 'Los Linces', points: 500 },
      { name: 'Los Cóndores', points: 0 },
    ],
  });
});

it('ends the previous game when a new one opens', async () => {
  const { teacher, classId, socket } = await startGame();

  await teacher.createGame({ classId, id: randomUUID(), ...GAME });

  await expectView(socket, { phase: 'finished' });
});

it('keeps the open game when the request that created an earlier one is repeated', async () => {
  const { teacher, classId, key } = await startGame();
  const id = randomUUID();
  await teacher.createGame({ classId, id, ...GAME });

  await teacher.createGame({ ...key, ...GAME });

  expect((await teacher.getClass(key)).game).toMatchObject({ id });
});

it('gives a correct answer 500 to 1,000 points, non-increasing with the elapsed time', () => {
  const property = fc.property(
    fc.nat(200_000),
    fc.nat(5000),
    fc.integer({ min: 5, max: 120 }),
    (ms, leadMs, seconds) => {
      const values = [500, computePoints(ms, seconds), computePoints(ms + leadMs, seconds), 1000];
      expect(values).toEqual(values.toSorted((a, b) => a - b));
    },
  );

  fc.assert(property, { seed: 1 });
});

it('ranks each entry one below the number of entries with more points', () => {
  const property = fc.property(fc.array(fc.record({ points: fc.nat(5) })), (entries) =>
    rankByPoints(entries).every(
      ({ points, rank }) => rank === 1 + entries.filter((entry) => entry.points > points).length,
    ),
  );

  fc.assert(property, { seed: 1 });
});
