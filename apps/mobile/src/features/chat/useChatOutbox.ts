import { endpoints, type ChatExchange, NetworkError } from '@coach/contract';
import { useEffect, useState } from 'react';
import { useApi } from '@/api/useApi';
import { useDevice } from '@/device/useDevice';
import { useToday } from '@/device/useToday';
import { useChargedMutation } from '@/common/entitlements/useChargedMutation';
import { useLocale } from '@/common/support/useLocale';
import type { StoredDocument } from '@/store/documents';
import { useLearnerDocument } from '@/store/useDocument';
import type { ChatHistory } from './useChatHistory';

export type MessageContent = Pick<ChatExchange, 'text' | 'photoId'>;
export type UnsentMessage = MessageContent & { id: string };

/** Newest first. A message keeps its id, so sending it again is never charged twice. */
const unsentMessagesDocument: StoredDocument<UnsentMessage[]> = { key: 'unsentChatMessages', defaultValue: [] };

export interface ChatOutbox {
  /** The history, after the latest support reply if the server did not store it. Newest first. */
  exchanges: ChatExchange[];
  unsentMessages: UnsentMessage[];
  /** The message in flight, with as much of its reply as has arrived. */
  partialExchange: ChatExchange | undefined;
  /** True when the message in flight has had to wait in the model's queue. */
  isQueued: boolean;
  failure: { messageId: string; error: Error } | undefined;
  sendMessage: (content: MessageContent) => void;
  resendMessage: (message: UnsentMessage) => void;
  removeMessage: (message: UnsentMessage) => void;
}

export function useChatOutbox({ exchanges: storedExchanges, addExchange }: ChatHistory): ChatOutbox {
  const api = useApi();
  const device = useDevice();
  const locale = useLocale();
  const localDate = useToday();
  const [savedMessages, saveMessages] = useLearnerDocument(unsentMessagesDocument);
  const [partialExchange, setPartialExchange] = useState<ChatExchange>();
  const [isQueued, setIsQueued] = useState(false);
  const hasUnstoredReply = partialExchange?.isSupport && !storedExchanges.some(({ id }) => id === partialExchange.id);
  const exchanges = hasUnstoredReply ? [partialExchange, ...storedExchanges] : storedExchanges;
  const unsentMessages = savedMessages.filter((message) => !exchanges.some(({ id }) => id === message.id));

  // A message leaves the outbox when the history has its reply, which may have been written while the app was closed.
  useEffect(() => {
    if (unsentMessages.length < savedMessages.length) saveMessages(unsentMessages);
  }, [unsentMessages, savedMessages, saveMessages]);

  async function streamReply(message: UnsentMessage): Promise<void> {
    let exchange: ChatExchange = {
      ...message,
      corrections: [],
      reply: '',
      isSupport: false,
      sources: { noteIds: [], infinitives: [], itemIds: [] },
    };
    let isComplete = false;
    setPartialExchange(exchange);
    setIsQueued(false);
    await api.stream(endpoints.sendChatMessage, { ...message, ...locale, localDate }, (chunk) => {
      if (chunk.type === 'corrections') exchange = { ...exchange, corrections: chunk.corrections };
      if (chunk.type === 'waiting') setIsQueued(true);
      if (chunk.type === 'delta') exchange = { ...exchange, reply: exchange.reply + chunk.text };
      if (chunk.type === 'exchange') exchange = chunk.exchange;
      isComplete = chunk.type === 'exchange';
      setPartialExchange(exchange);
    });
    if (!isComplete) throw new NetworkError('The reply stream ended before its last chunk');
    await addExchange(exchange);
  }

  const mutation = useChargedMutation(streamReply);

  return {
    exchanges,
    unsentMessages,
    isQueued,
    partialExchange: mutation.isPending ? partialExchange : undefined,
    failure: mutation.isError ? { messageId: mutation.variables.id, error: mutation.error } : undefined,
    sendMessage(content) {
      const message = { id: device.createId(), ...content };
      saveMessages([message, ...unsentMessages]);
      mutation.mutate(message);
    },
    resendMessage: mutation.mutate,
    removeMessage: (message) => saveMessages(unsentMessages.filter(({ id }) => id !== message.id)),
  };
}
