import type { Logger } from 'pino';
import { generateText, type AIModel, type ModelRequest } from './aiModel';

/** Ollama unloads a model after 5 idle minutes. */
export const WARM_UP_INTERVAL_MS = 240_000;

const WARM_UP_REQUEST: ModelRequest = {
  task: 'warmUp',
  instructions: 'Reply with one word.',
  facts: {},
  messages: [{ role: 'user', content: 'Hola' }],
  maxTokens: 4,
  // Ollama abandons a load when its client disconnects, and a load can outlast the default timeout.
  timeoutMs: WARM_UP_INTERVAL_MS,
};

/** Loads the model now, and again before the model server would unload it. */
export function keepModelLoaded(aiModel: AIModel, logger: Logger): void {
  function warmModel(): void {
    generateText(aiModel, WARM_UP_REQUEST).catch((err: unknown) => logger.warn({ err }, 'model warm-up failed'));
  }
  warmModel();
  setInterval(warmModel, WARM_UP_INTERVAL_MS).unref();
}
