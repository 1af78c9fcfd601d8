import type { UiLang } from '@coach/domain';
import type { PushMessage } from '../../adapters/notifier/notifier';
import type { Dependencies } from '../../dependencies';
import { deletePushTokens, listPushTokens, saveReceiptIds } from './queries';

export async function notifyUsers(
  { database, clock, notifier }: Dependencies,
  userIds: string[],
  buildMessage: (uiLang: UiLang) => Omit<PushMessage, 'token'>,
): Promise<void> {
  const registrations = await listPushTokens(database, userIds);
  const messages = registrations.map(({ token, uiLang }) => ({ token, ...buildMessage(uiLang) }));
  const tickets = await notifier.sendMessages(messages);
  const unregisteredTokens = tickets.filter(({ isUnregistered }) => isUnregistered).map(({ token }) => token);
  await deletePushTokens(database, 'token', unregisteredTokens);
  await saveReceiptIds(database, tickets, clock.now());
}
