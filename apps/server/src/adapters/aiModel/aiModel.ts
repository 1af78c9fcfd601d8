import { ApiError } from '@coach/contract';
import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import type { Priority } from '../../workQueue';

export interface ModelMessage {
  role: 'user' | 'assistant';
  content: string;
  jpeg?: Buffer;
}

export interface ModelRequest<Facts extends object = object> {
  /** Names the kind of request, and so the type of facts. */
  task: string;
  /** Written by this server. Learner text goes in facts or messages, never here. */
  instructions: string;
  /** Sent as JSON after the instructions. */
  facts: Facts;
  /** Roles alternate from a user message, as the chat templates of Gemma and Mistral require. */
  messages: ModelMessage[];
  maxTokens: number;
  /** Asks for JSON, which then arrives as one chunk. */
  jsonSchema?: object;
  signal?: AbortSignal;
  /** For each attempt, from its dispatch. The default is 20 s. */
  timeoutMs?: number;
  /** In the model queue. The default is interactive. */
  priority?: Priority;
  /** What the learner has just written or said, which the safety model judges together with the reply. */
  learnerText?: string;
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

/** Keep schema plain: Ollama crashes on some patterns and length limits. */
export async function generateJson<Schema extends v.GenericSchema>(
  aiModel: AIModel,
  request: ModelRequest,
  schema: Schema,
): Promise<v.InferOutput<Schema>> {
  const json = await generateText(aiModel, { ...request, jsonSchema: toJsonSchema(schema) });
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  if (!result.success)
    throw new ApiError('coach_unavailable', `The reply to ${request.task} does not match its schema`);
  return result.output;
}
