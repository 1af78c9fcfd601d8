import type { UiLang } from '@coach/domain';
import type { PushMessage } from '../../adapters/notifier/notifier';
import type { Dependencies } from '../../dependencies';
import { deletePushTokens, listPushTokens } from './queries';

export async function sendPushMessages({ database, notifier }: Dependencies, messages: PushMessage[]): Promise<void> {
  await deletePushTokens(database, await notifier.sendMessages(messages));
}

export async function notifyUsers(
  dependencies: Dependencies,
  userIds: string[],
  buildMessage: (uiLang: UiLang) => Omit<PushMessage, 'token'>,
): Promise<void> {
  const registrations = await listPushTokens(dependencies.database, userIds);
  await sendPushMessages(
    dependencies,
    registrations.map(({ token, uiLang }) => ({ token, ...buildMessage(uiLang) })),
  );
}
