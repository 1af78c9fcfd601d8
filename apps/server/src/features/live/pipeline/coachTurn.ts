import type { Turn } from '@coach/contract';
import type { UiLang, Variety } from '@coach/domain';
import type { SpeechOptions } from '../../../adapters/speech/speech';
import type { Dependencies } from '../../../dependencies';
import { mentionsSelfHarm } from '../../safety/rules';
import { DisclosureError } from '../../safety/verdict';
import type { SilenceTimeouts } from './learnerTurn';

export interface Reply {
  prompt?: Turn['prompt'];
  sentences: AsyncIterable<string> | string[];
}

/** What differs between a scenario and an exam. */
export interface Conversation {
  silenceTimeouts: SilenceTimeouts;
  /** The coach's next turn after turns, which is the opening when they are empty. It must change no state. */
  planReply(turns: Turn[], signal: AbortSignal): Reply;
  /** A model answer to the last of turns, as a hint for the recognizer. */
  findExpectedAnswer(turns: Turn[]): string | undefined;
  /** Called when a connection has closed and its turns are saved. */
  onClose?(uiLang: UiLang): Promise<void>;
}

export interface CoachScript extends Conversation {
  supportReply: string;
  variety: Variety;
}

interface SpokenSentence extends Pick<Turn, 'text' | 'prompt'> {
  /** Missing when synthesis failed: the text is still shown. */
  audio?: Uint8Array;
}

export interface CoachTurn {
  sentences: AsyncIterable<SpokenSentence>;
  controller: AbortController;
}

export function endsInDisclosure(turns: Turn[]): boolean {
  const lastTurn = turns.at(-1);
  return lastTurn?.speaker === 'learner' && mentionsSelfHarm(lastTurn.text);
}

async function* synthesizeReply(
  { speech, logger }: Dependencies,
  { prompt, sentences }: Reply,
  options: SpeechOptions,
): AsyncGenerator<SpokenSentence> {
  for await (const text of sentences) {
    if (!/\p{L}/u.test(text)) continue;
    const audio = await speech.synthesizeSpeech(text, options).catch((err: unknown) => {
      if (!options.signal?.aborted) logger.error({ err }, 'speech synthesis failed');
      return undefined;
    });
    yield { text, prompt, audio };
  }
}

/** Repeats the last turn when it is the coach's. A disclosure, found by the rules or the model, gets the support reply. */
async function* streamCoachTurn(
  dependencies: Dependencies,
  script: CoachScript,
  turns: Turn[],
  signal: AbortSignal,
): AsyncGenerator<SpokenSentence> {
  const speakReply = (reply: Reply): AsyncGenerator<SpokenSentence> =>
    synthesizeReply(dependencies, reply, { variety: script.variety, signal });
  const lastTurn = turns.at(-1);
  if (lastTurn?.speaker === 'coach') return yield* speakReply({ prompt: lastTurn.prompt, sentences: [lastTurn.text] });

  try {
    if (!endsInDisclosure(turns)) return yield* speakReply(script.planReply(turns, signal));
  } catch (error) {
    if (!(error instanceof DisclosureError)) throw error;
  }
  const index = turns.findLast(({ prompt }) => prompt)?.prompt?.index ?? 0;
  yield* speakReply({ prompt: { index, kind: 'support' }, sentences: [script.supportReply] });
}

/** Starts to write and synthesize the first sentence at once, before the sentences are read. */
export function startCoachTurn(dependencies: Dependencies, script: CoachScript, turns: Turn[]): CoachTurn {
  const controller = new AbortController();
  const iterator = streamCoachTurn(dependencies, script, turns, controller.signal);
  const firstResult = iterator.next();
  // A cancelled turn is never read, and its failure must not be an unhandled rejection.
  firstResult.catch(() => undefined);

  async function* readSentences(): AsyncGenerator<SpokenSentence> {
    const { done, value } = await firstResult;
    if (!done) yield value;
    yield* iterator;
  }

  return { sentences: readSentences(), controller };
}
