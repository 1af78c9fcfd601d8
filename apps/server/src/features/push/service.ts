import type { UiLang } from '@coach/domain';
import type { PushMessage } from '../../adapters/notifier/notifier';
import type { Dependencies } from '../../dependencies';
import { deletePushTokens, listPushTokens } from './queries';

export async function notifyUsers(
  { database, notifier }: Dependencies,
  userIds: string[],
  buildMessage: (uiLang: UiLang) => Omit<PushMessage, 'token'>,
): Promise<void> {
  const registrations = await listPushTokens(database, userIds);
  const messages = registrations.map(({ token, uiLang }) => ({ token, ...buildMessage(uiLang) }));
  const unregisteredTokens = await notifier.sendMessages(messages);
  await deletePushTokens(database, unregisteredTokens);
}
