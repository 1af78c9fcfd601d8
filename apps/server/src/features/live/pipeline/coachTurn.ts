import type { Turn } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import type { SilenceTimeouts } from './learnerTurn';

/** What differs between a scenario and an exam. */
export interface Conversation {
  silenceTimeouts: SilenceTimeouts;
  /** The coach's next turn after turns, which is the opening when they are empty. It must change no state. */
  planReply(
    turns: Turn[],
    signal: AbortSignal,
  ): { prompt?: Turn['prompt']; sentences: AsyncIterable<string> | string[] };
}

interface SpokenSentence {
  text: string;
  /** Missing when synthesis failed: the text is still shown. */
  audio?: Uint8Array;
}

export interface CoachTurn {
  prompt: Turn['prompt'];
  sentences: AsyncIterable<SpokenSentence>;
  controller: AbortController;
}

/** Starts to write and synthesize the first sentence at once, before anyone reads the sentences. */
export function startCoachTurn(
  { speech, logger }: Dependencies,
  planReply: (signal: AbortSignal) => ReturnType<Conversation['planReply']>,
): CoachTurn {
  const controller = new AbortController();
  const { prompt, sentences } = planReply(controller.signal);

  async function* synthesizeSentences(): AsyncGenerator<SpokenSentence> {
    for await (const text of sentences) {
      if (!/\p{L}/u.test(text)) continue;
      const audio = await speech.synthesizeSpeech(text, controller.signal).catch((err: unknown) => {
        if (!controller.signal.aborted) logger.error({ err }, 'speech synthesis failed');
        return undefined;
      });
      yield { text, audio };
    }
  }

  const iterator = synthesizeSentences();
  const firstResult = iterator.next();
  // A cancelled turn is never read, and its failure must not be an unhandled rejection.
  firstResult.catch(() => undefined);

  async function* readSentences(): AsyncGenerator<SpokenSentence> {
    const { done, value } = await firstResult;
    if (!done) yield value;
    yield* iterator;
  }

  return { prompt, sentences: readSentences(), controller };
}
