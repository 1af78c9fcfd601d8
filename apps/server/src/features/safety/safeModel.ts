import { Readable } from 'node:stream';
import * as v from 'valibot';
import { generateText, type AIModel, type ModelRequest } from '../../adapters/aiModel/aiModel';
import type { Dependencies } from '../../dependencies';
import { getEntitlements } from '../quota/entitlements';
import { splitSentences } from './sentences';
import { judgeText } from './verdict';

interface Audience {
  /** Missing for a background job. */
  userId?: string;
  schoolMode: boolean;
}

/** The string values of json, decoded, so that an escape sequence hides no word. Invalid JSON is returned whole. */
export function listJsonStrings(json: string): string[] {
  const strings: string[] = [];
  function collectString(_key: string, value: unknown): unknown {
    if (typeof value === 'string') strings.push(value);
    return value;
  }
  return v.is(v.pipe(v.string(), v.parseJson({ reviver: collectString })), json) ? strings : [json];
}

async function* streamSafeJson(
  dependencies: Dependencies,
  request: ModelRequest,
  { schoolMode }: Audience,
): AsyncGenerator<string> {
  const json = await generateText(dependencies.aiModel, request);
  await judgeText(dependencies, listJsonStrings(json).join('. '), { ...request, schoolMode });
  yield json;
}

/** One verdict covers the whole reply. When the model has a free slot, the first sentence gets its own, earlier. */
async function* streamSafeSentences(
  dependencies: Dependencies,
  request: ModelRequest,
  { userId, schoolMode }: Audience,
): AsyncGenerator<string> {
  const { aiModel, modelQueue } = dependencies;
  // The reply is buffered, so that the early verdict does not count against the model's timeout.
  const deltas = Readable.from(aiModel.streamText(request), { highWaterMark: request.maxTokens });
  const sentences = splitSentences(deltas);
  const { value: firstSentence = '' } = await sentences.next();
  const options = { ...request, schoolMode };

  const hasEarlyVerdict = modelQueue.hasFreeSlot();
  if (hasEarlyVerdict) {
    await modelQueue.runTask(() => judgeText(dependencies, firstSentence, options), { kind: 'safetyVerdict', userId });
    yield firstSentence;
  }

  const pendingSentences = hasEarlyVerdict ? [] : [firstSentence];
  for await (const sentence of sentences) pendingSentences.push(sentence);
  const learnerText = hasEarlyVerdict ? undefined : request.learnerText;
  await judgeText(dependencies, pendingSentences.join(''), { ...options, learnerText });
  yield* pendingSentences;
}

/**
 * The model as every feature uses it: a request waits once in modelQueue for its reply and verdict, and its text arrives
 * in whole sentences that have passed the safety filter. It also throws coach_busy, and the errors of judgeText.
 */
export function createSafeModel(dependencies: Dependencies, audience: Audience): AIModel {
  async function writeReply(request: ModelRequest, output: Readable): Promise<void> {
    // A refused first sentence must also stop the generation, before the slot is released.
    const controller = new AbortController();
    const signal = request.signal ? AbortSignal.any([request.signal, controller.signal]) : controller.signal;
    const streamSafeText = request.jsonSchema ? streamSafeJson : streamSafeSentences;
    try {
      for await (const text of streamSafeText(dependencies, { ...request, signal }, audience)) output.push(text);
    } catch (error) {
      controller.abort();
      throw error;
    }
  }

  return {
    async *streamText(request) {
      // The task writes to a buffer, so that a slow reader, such as speech synthesis, holds no slot.
      const output = new Readable({ objectMode: true, read: () => undefined });
      const endOutput = (): void => void output.push(null);
      const completion = dependencies.modelQueue.runTask(() => writeReply(request, output), {
        ...request,
        kind: request.task,
        userId: audience.userId,
      });
      completion.then(endOutput, endOutput);
      yield* output;
      await completion;
    },
  };
}

export async function loadSafeModel(dependencies: Dependencies, userId: string): Promise<AIModel> {
  const { schoolMode } = await getEntitlements(dependencies.database, userId, dependencies.clock.now());
  return createSafeModel(dependencies, { userId, schoolMode });
}
