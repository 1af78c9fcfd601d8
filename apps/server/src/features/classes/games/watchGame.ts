import type { ClassItemKey, gameSocket, ServerMessage } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import type { ClassSocketListeners, Participant } from '../common/classRouter';
import { getRemainingMs } from './rules';
import { joinGame } from './service';
import type { GameSnapshot, SnapshotLoader } from './snapshots';
import { buildHostView, buildPlayerView } from './views';

/** Sends the participant their view of the game, and again whenever that view changes. */
export function watchGame(
  { database, clock }: Dependencies,
  loadSnapshot: SnapshotLoader,
  key: ClassItemKey,
  { userId, role, connection }: Participant<ServerMessage<typeof gameSocket>>,
): ClassSocketListeners {
  let isOpen = false;
  let requestedSnapshot: Promise<GameSnapshot> | undefined;
  let sentViewJson: string | undefined;

  function sendView(snapshot: GameSnapshot): void {
    const view = role === 'teacher' ? buildHostView(snapshot) : buildPlayerView(snapshot, userId);
    const viewJson = JSON.stringify(view);
    if (viewJson === sentViewJson) return;
    sentViewJson = viewJson;
    connection.sendMessage({ view, remainingMs: getRemainingMs(snapshot.game, clock.now()) });
  }

  function refreshView(): void {
    if (!isOpen) return;
    const snapshot = loadSnapshot(key);
    if (snapshot !== requestedSnapshot) snapshot.then(sendView).catch(connection.fail);
    requestedSnapshot = snapshot;
  }

  return {
    async onOpen() {
      if (role === 'student') await joinGame(database, key, userId);
      isOpen = true;
      refreshView();
    },
    onEvent: refreshView,
  };
}
