import type { ModelMessage } from '../../adapters/aiModel/aiModel';

/** Ollama cuts a prompt that exceeds its context without an error, so the history is budgeted here. */
const MAX_HISTORY_LENGTH = 3000;

/** The last message, after as many of the messages before it as fit the budget. A cut falls before a user message. */
export function takeRecentMessages(messages: ModelMessage[]): ModelMessage[] {
  let startIndex = messages.length - 1;
  let historyLength = 0;
  for (let index = startIndex - 1; index >= 0; index--) {
    historyLength += messages[index]?.content.length ?? 0;
    if (historyLength > MAX_HISTORY_LENGTH) return messages.slice(startIndex);
    if (messages[index]?.role === 'user') startIndex = index;
  }
  return messages;
}
