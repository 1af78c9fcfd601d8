import type { ModelMessage } from '../../adapters/aiModel/aiModel';

/** Ollama cuts a prompt that exceeds its context without an error, so the history is budgeted here. */
const MAX_HISTORY_LENGTH = 3000;

function mergeConsecutiveMessages(messages: ModelMessage[]): ModelMessage[] {
  const mergedMessages: ModelMessage[] = [];
  for (const message of messages) {
    const previousMessage = mergedMessages.at(-1);
    if (previousMessage?.role === message.role) previousMessage.content += `\n${message.content}`;
    else mergedMessages.push({ ...message });
  }
  return mergedMessages;
}

/**
 * The last message, which must be the user's, after as many of the messages before it as fit the budget.
 * The roles of the result alternate from a user message.
 */
export function takeRecentMessages(messages: ModelMessage[]): ModelMessage[] {
  let startIndex = messages.length - 1;
  let historyLength = 0;
  for (let index = startIndex - 1; index >= 0; index--) {
    historyLength += messages[index]?.content.length ?? 0;
    if (historyLength > MAX_HISTORY_LENGTH) break;
    if (messages[index]?.role === 'user') startIndex = index;
  }
  return mergeConsecutiveMessages(messages.slice(startIndex));
}
