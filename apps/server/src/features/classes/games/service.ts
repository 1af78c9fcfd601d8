import { isDeepStrictEqual } from 'node:util';
import { ApiError, type ClassAnswer, type ClassItemKey, type endpoints, type ParsedInput } from '@coach/contract';
import type { Database } from '../../../database/schema';
import type { Dependencies } from '../../../dependencies';
import { saveClassItem } from '../common/items';
import { publishClassEvent } from '../common/events';
import { lockClass } from '../common/queries';
import { requireAnsweredQuestion } from '../quizzes/questions';
import { findGame, finishGames, getGame, insertGameAnswer, insertPlayer, updateGameStep } from './queries';
import { computePoints, getNextStep, getRemainingMs } from './rules';

export function createGame(database: Database, game: ParsedInput<typeof endpoints.createGame>): Promise<void> {
  const { classId } = game;
  return database.transaction().execute(async (transaction) => {
    await lockClass(transaction, classId);
    const storedGame = await findGame(transaction, game, 'forNoKeyUpdate');
    if (storedGame && isDeepStrictEqual(storedGame, { ...storedGame, ...game })) return;
    if (storedGame && storedGame.phase !== 'lobby') throw new ApiError('item_in_use');

    if (!storedGame) await finishGames(transaction, { classId });
    await saveClassItem(transaction, 'game', { ...game, questions: JSON.stringify(game.questions) });
  });
}

export async function endGame(database: Database, key: ClassItemKey): Promise<void> {
  await finishGames(database, key);
  await publishClassEvent(database, { type: 'contentChanged', classId: key.classId });
}

/** A player is a user id, so a phone that reconnects keeps its points and its team. */
export function joinGame(database: Database, key: ClassItemKey, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { phase } = await getGame(transaction, key, 'forNoKeyUpdate');
    if (phase === 'finished') return;
    await insertPlayer(transaction, key.id, userId);
    await publishClassEvent(transaction, { type: 'gameChanged', classId: key.classId });
  });
}

export function advanceGame(
  { database, clock }: Dependencies,
  input: ParsedInput<typeof endpoints.advanceGame>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const game = await getGame(transaction, input, 'forNoKeyUpdate');
    if (game.phase !== input.phase || game.questionIndex !== input.questionIndex) return;

    const step = getNextStep(game, clock.now());
    await updateGameStep(transaction, input.id, step);
    const type = step.phase === 'finished' ? 'contentChanged' : 'gameChanged';
    await publishClassEvent(transaction, { type, classId: input.classId });
  });
}

export async function answerGameQuestion(
  { database, clock }: Dependencies,
  userId: string,
  answer: ClassAnswer,
): Promise<void> {
  const { classId, id: gameId, questionIndex, optionIndex } = answer;
  const receivedAt = clock.now();
  await database.transaction().execute(async (transaction) => {
    // The reveal waits for this shared lock, so an accepted answer is always part of it.
    const game = await getGame(transaction, answer, 'forShare');
    const remainingMs = getRemainingMs(game, receivedAt);
    if (questionIndex !== game.questionIndex || remainingMs === 0) throw new ApiError('question_closed');

    const { answerIndex } = requireAnsweredQuestion(game.questions, answer);
    const points = optionIndex === answerIndex ? computePoints(remainingMs, game.questionSeconds) : 0;
    await insertGameAnswer(transaction, { gameId, userId, questionIndex, optionIndex, points });
  });
  // PostgreSQL serializes the commits of transactions that notify, so concurrent answers notify outside theirs.
  await publishClassEvent(database, { type: 'gameChanged', classId });
}
