import { requireFound, type ClassItemKey, type ClassKey, type TeacherClass } from '@coach/contract';
import { sql } from 'kysely';
import type { Database, Tables } from '../../../database/schema';
import type { LockMode } from '../common/queries';
import type { Game, GameStep, Player } from './rules';

export function findOpenGame(database: Database, classId: string): Promise<{ id: string; title: string } | undefined> {
  return database
    .selectFrom('classGames')
    .select(['id', 'title'])
    .where('classId', '=', classId)
    .where('phase', '<>', 'finished')
    .executeTakeFirst();
}

export async function listFinishedGames(database: Database, classId: string): Promise<TeacherClass['finishedGames']> {
  const games = await database
    .selectFrom('classGames')
    .select(['id', 'title', 'createdAt'])
    .where((where) => where.and({ classId, phase: 'finished' }))
    .where(sql<boolean>`exists (select from class_game_players where game_id = class_games.id)`)
    .orderBy('createdAt', (order) => order.desc().nullsLast())
    .execute();
  return games.map((game) => ({ ...game, createdAt: game.createdAt?.toISOString() ?? null }));
}

export function findGame(
  database: Database,
  { classId, id }: ClassItemKey,
  lockMode?: LockMode,
): Promise<Game | undefined> {
  const query = database
    .selectFrom('classGames')
    .selectAll()
    .where((where) => where.and({ classId, id }));
  return (lockMode ? query[lockMode]() : query).executeTakeFirst();
}

export async function getGame(database: Database, key: ClassItemKey, lockMode?: LockMode): Promise<Game> {
  return requireFound(await findGame(database, key, lockMode));
}

export async function updateGameStep(database: Database, gameId: string, step: GameStep): Promise<void> {
  await database.updateTable('classGames').set(step).where('id', '=', gameId).execute();
}

export async function finishGames(database: Database, filter: ClassKey | ClassItemKey): Promise<void> {
  await database
    .updateTable('classGames')
    .set({ phase: 'finished', deadline: null })
    .where((where) => where.and(filter))
    .where('phase', '<>', 'finished')
    .execute();
}

/** The caller holds the game's lock, so no two players get the same joinIndex. */
export async function insertPlayer(transaction: Database, gameId: string, userId: string): Promise<void> {
  await transaction
    .insertInto('classGamePlayers')
    .values({ gameId, userId, joinIndex: sql`(select count(*) from class_game_players where game_id = ${gameId})` })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function insertGameAnswer(database: Database, answer: Tables['classGameAnswers']): Promise<void> {
  await database
    .insertInto('classGameAnswers')
    .values(answer)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The players who are still members, in the order in which they joined. */
export function listPlayers(
  database: Database,
  { classId, id }: ClassItemKey,
  { phase, questionIndex }: GameStep,
): Promise<Player[]> {
  const closedQuestionCount = phase === 'question' ? questionIndex : questionIndex + 1;
  return database
    .selectFrom('classGamePlayers as player')
    .innerJoin('classMembers as member', 'member.userId', 'player.userId')
    .leftJoin('classGameAnswers as answer', (join) =>
      join.onRef('answer.gameId', '=', 'player.gameId').onRef('answer.userId', '=', 'player.userId'),
    )
    .select([
      'player.userId',
      'displayName as name',
      'joinIndex',
      sql<number>`coalesce(sum(points) filter (where question_index < ${closedQuestionCount}), 0)::integer`.as(
        'points',
      ),
      sql<number | null>`min(option_index) filter (where question_index = ${questionIndex})`.as('optionIndex'),
    ])
    .where((where) => where.and({ 'player.gameId': id, classId, state: 'active' }))
    .groupBy(['player.userId', 'displayName', 'joinIndex'])
    .orderBy('joinIndex')
    .execute();
}
