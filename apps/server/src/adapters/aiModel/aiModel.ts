export interface ModelMessage {
  role: 'user' | 'assistant';
  content: string;
}

export interface ModelRequest<Facts extends object = object> {
  /** Names the kind of request, and so the type of facts. */
  task: string;
  /** Written by this server. Learner text goes in facts or messages, never here. */
  instructions: string;
  /** Sent as JSON after the instructions. */
  facts: Facts;
  messages: ModelMessage[];
  maxTokens: number;
  signal?: AbortSignal;
}

/** Every method fails with the ApiError coach_unavailable. */
export interface AIModel {
  /** Yields at least one chunk that is not blank, or throws. */
  streamText(request: ModelRequest): AsyncIterable<string>;
}

export async function generateText(aiModel: AIModel, request: ModelRequest): Promise<string> {
  let text = '';
  for await (const delta of aiModel.streamText(request)) text += delta;
  return text.trim();
}
