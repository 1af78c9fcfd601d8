import type { ClassItemKey, Standing } from '@coach/contract';
import type { Database } from '../../../database/schema';
import { getGame, listPlayers } from './queries';
import { rankByPoints, rankTeams, type Game, type Player } from './rules';

export interface GameSnapshot {
  game: Game;
  players: (Player & Standing)[];
  teams: Standing[];
}

export type SnapshotLoader = (key: ClassItemKey) => Promise<GameSnapshot>;

async function readSnapshot(database: Database, key: ClassItemKey): Promise<GameSnapshot> {
  const game = await getGame(database, key);
  const players = await listPlayers(database, key, game);
  return { game, players: rankByPoints(players), teams: rankTeams(players, game.teamCount) };
}

/**
 * Lets all the sockets of a game share one read. Reads of a game run one at a time, and a caller always gets one
 * that starts after its call, so snapshots arrive in order and none predates the event that asked for it.
 */
export function createSnapshotLoader(
  database: Database,
  onRead: (key: ClassItemKey, game: Game) => void,
): SnapshotLoader {
  const latestReads = new Map<string, { hasStarted: boolean; snapshot: Promise<GameSnapshot> }>();

  return (key) => {
    const mapKey = `${key.classId}/${key.id}`;
    const previousRead = latestReads.get(mapKey);
    if (previousRead && !previousRead.hasStarted) return previousRead.snapshot;

    async function readAfterPrevious(): Promise<GameSnapshot> {
      await Promise.allSettled([previousRead?.snapshot]);
      read.hasStarted = true;
      try {
        const snapshot = await readSnapshot(database, key);
        onRead(key, snapshot.game);
        return snapshot;
      } finally {
        if (latestReads.get(mapKey) === read) latestReads.delete(mapKey);
      }
    }

    const read = { hasStarted: false, snapshot: readAfterPrevious() };
    latestReads.set(mapKey, read);
    return read.snapshot;
  };
}
