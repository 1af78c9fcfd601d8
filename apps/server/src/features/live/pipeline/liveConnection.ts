import {
  ApiError,
  PCM_BYTES_PER_MS,
  type ClientMessage,
  type liveSocket,
  type ServerMessage,
  type Turn,
} from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import { reportError } from '../../../http/errors';
import type { ServerConnection } from '../../../http/sockets';
import { confirmReservation, releaseReservation, type ChargeKey } from '../../quota/queries';
import { reserveQuota } from '../../quota/reservations';
import { mentionsSelfHarm } from '../../safety/rules';
import { startCoachTurn, type CoachTurn, type Conversation } from './coachTurn';
import { LearnerTurn } from './learnerTurn';
import type { SessionWriter } from './sessionWriter';

const SAVE_INTERVAL_SECONDS = 2;
const NO_SPEECH_PROMPT_MS = 10_000;
/** After this many prompts in a row the session pauses, so that silence does not use up the minutes. */
const MAX_NO_SPEECH_COUNT = 3;
export const IDLE_TIMEOUT_MS = 180_000;
const MAX_AUDIO_LEAD_MS = 60_000;
const MAX_TURN_COUNT = 400;

type Message = ServerMessage<typeof liveSocket>;

/** Takes turns between the learner and the coach over one socket. Its public methods are called one at a time. */
export class LiveConnection {
  private turns: Turn[];
  private isListening = false;
  private isHandsFree = true;
  private learnerTurn?: LearnerTurn;
  /** The reply to a stable transcript, started before the turn has ended. */
  private draft?: { text: string; coachTurn: CoachTurn };
  private reply?: { controller: AbortController; completion: Promise<void> };
  private noSpeechCount = 0;
  private receivedAudioMs = 0;
  private readonly startTime: number;
  private readonly idleTimer: NodeJS.Timeout;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly userId: string,
    private readonly socket: ServerConnection<Message>,
    private readonly writer: SessionWriter,
    private readonly conversation: Conversation,
  ) {
    this.turns = writer.session.turns;
    this.startTime = dependencies.clock.now().getTime();
    this.idleTimer = setTimeout(socket.close, IDLE_TIMEOUT_MS);
  }

  /** The coach opens, answers a turn that is unanswered, or repeats their last turn. */
  start(): void {
    this.socket.sendMessage({ type: 'remaining', seconds: this.writer.meter.getRemainingSeconds() });
    const lastTurn = this.turns.at(-1);
    if (lastTurn?.speaker !== 'coach') return this.startReply(this.planCoachTurn(this.turns));

    const savedTurns = this.turns;
    const repetition = startCoachTurn(this.dependencies, () => ({
      prompt: lastTurn.prompt,
      sentences: [lastTurn.text],
    }));
    this.turns = savedTurns.slice(0, -1);
    // The transcript keeps lastTurn even when the repetition is interrupted.
    this.startReply(repetition, async () => {
      this.turns = savedTurns;
    });
  }

  async handleMessage(message: ClientMessage<typeof liveSocket>): Promise<void> {
    this.idleTimer.refresh();
    switch (message.type) {
      case 'listen':
        await this.interruptReply();
        this.isListening = true;
        this.isHandsFree = message.isHandsFree;
        return;
      case 'endTurn':
        return this.isListening ? this.answerSpokenTurn() : undefined;
      case 'typedTurn':
        return this.answerTypedTurn(message.id, message.text);
      case 'end':
        return this.endSession('learner');
    }
  }

  async handleAudio(pcm: Buffer): Promise<void> {
    this.checkAudioLimits(pcm);
    if (!this.isListening) return;

    const { meter } = this.writer;
    const turn = (this.learnerTurn ??= this.startLearnerTurn());
    const previousSeconds = meter.getRemainingSeconds();
    this.idleTimer.refresh();
    turn.processAudio(pcm);
    meter.addAudio(pcm.length / PCM_BYTES_PER_MS);

    const seconds = meter.getRemainingSeconds();
    if (seconds !== previousSeconds) {
      this.socket.sendMessage({ type: 'remaining', seconds });
      if (seconds % SAVE_INTERVAL_SECONDS === 0) this.writer.saveSession(this.turns, 'live').catch(this.socket.fail);
    }

    if (meter.getRemainingMs() <= 0) return this.endSession('quota');
    const isSilentTooLong = turn.audioMs >= NO_SPEECH_PROMPT_MS && !turn.hasWords();
    if (turn.isTooLong() || isSilentTooLong || (this.isHandsFree && turn.hasEnded(this.conversation.silenceTimeouts))) {
      await this.answerSpokenTurn();
    }
  }

  async handleClose(isClean: boolean): Promise<void> {
    clearTimeout(this.idleTimer);
    await this.stopAndSave(isClean ? 'paused' : 'failed');
  }

  private checkAudioLimits(pcm: Buffer): void {
    if (pcm.length % 2 !== 0)
      throw new ApiError('invalid_request', `PCM16 needs an even byte count, received ${pcm.length}`);
    this.receivedAudioMs += pcm.length / PCM_BYTES_PER_MS;
    const elapsedMs = this.dependencies.clock.now().getTime() - this.startTime;
    if (this.receivedAudioMs > elapsedMs + MAX_AUDIO_LEAD_MS)
      throw new ApiError('rate_limited', 'Audio arrives faster than real time');
  }

  private planCoachTurn(turns: Turn[]): CoachTurn {
    return startCoachTurn(this.dependencies, (signal) => this.conversation.planReply(turns, signal));
  }

  private startLearnerTurn(): LearnerTurn {
    this.writer.meter.startTurn();
    return new LearnerTurn(this.dependencies.transcriber, this.dependencies.grammarChecker, {
      onText: (text, isStable) => {
        this.socket.sendMessage({ type: 'interim', text });
        if (this.draft?.text === text) return;
        this.cancelDraft();
        if (isStable)
          this.draft = { text, coachTurn: this.planCoachTurn([...this.turns, { speaker: 'learner', text }]) };
      },
      onError: (cause) => {
        this.writer.meter.refundTurn();
        this.socket.fail(new ApiError('coach_unavailable', undefined, { cause }));
      },
    });
  }

  private cancelDraft(): void {
    this.draft?.coachTurn.controller.abort();
    this.draft = undefined;
  }

  /** Adds what the learner has said so far to the transcript, and returns it. */
  private async closeLearnerTurn(): Promise<Turn | undefined> {
    const turn = await this.learnerTurn?.close();
    this.learnerTurn = undefined;
    if (turn) this.turns = [...this.turns, turn];
    return turn;
  }

  private async answerSpokenTurn(): Promise<void> {
    const turn = await this.closeLearnerTurn();
    if (!turn) {
      this.socket.sendMessage({ type: 'noSpeech' });
      if (++this.noSpeechCount === MAX_NO_SPEECH_COUNT) this.socket.close();
      return;
    }

    const { meter } = this.writer;
    const coachTurn = this.draft?.coachTurn ?? this.planCoachTurn(this.turns);
    this.draft = undefined;
    this.noSpeechCount = 0;
    meter.endTurn();
    this.startReply(coachTurn, async (isAnswered) => {
      if (!isAnswered) meter.refundTurn();
    });
  }

  private async answerTypedTurn(id: string, text: string): Promise<void> {
    const { database, logger } = this.dependencies;
    const chargeKey: ChargeKey = { userId: this.userId, kind: 'interactions', idempotencyKey: id };
    await this.stopTurns();
    try {
      // The support reply is free, and works with no quota left.
      if (!mentionsSelfHarm(text)) await reserveQuota(this.dependencies, chargeKey);
    } catch (error) {
      this.socket.sendMessage({ type: 'turnFailed', code: reportError(error, logger).error.code });
      return this.socket.sendMessage({ type: 'turns', turns: this.turns, isCoachSpeaking: false });
    }

    this.turns = [...this.turns, { speaker: 'learner', text }];
    this.startReply(this.planCoachTurn(this.turns), (isAnswered) =>
      (isAnswered ? confirmReservation : releaseReservation)(database, chargeKey),
    );
  }

  /** The reply runs outside the frame queue, so that the learner can interrupt it. onSettled precedes the save. */
  private startReply(coachTurn: CoachTurn, onSettled?: (isAnswered: boolean) => Promise<void>): void {
    this.isListening = false;
    this.socket.sendMessage({ type: 'turns', turns: this.turns, isCoachSpeaking: true });
    const completion = this.sendReply(coachTurn)
      .then(onSettled)
      .then(() => this.finishReply())
      .catch(this.socket.fail);
    this.reply = { controller: coachTurn.controller, completion };
  }

  /** Returns false when the coach failed to answer. An interrupted reply keeps what was sent of it. */
  private async sendReply({ prompt, sentences, controller: { signal } }: CoachTurn): Promise<boolean> {
    let text = '';
    try {
      for await (const sentence of sentences) {
        if (signal.aborted) break;
        text += sentence.text;
        this.socket.sendMessage({ type: 'coachSentence', text: sentence.text });
        if (sentence.audio) this.socket.sendBinary(sentence.audio);
      }
      return true;
    } catch (error) {
      if (!signal.aborted)
        this.socket.sendMessage({ type: 'turnFailed', code: reportError(error, this.dependencies.logger).error.code });
      return signal.aborted;
    } finally {
      if (text) this.turns = [...this.turns, { speaker: 'coach', text: text.trim(), prompt }];
    }
  }

  private async finishReply(): Promise<void> {
    await this.writer.saveSession(this.turns, 'live');
    this.socket.sendMessage({ type: 'remaining', seconds: this.writer.meter.getRemainingSeconds() });
    this.socket.sendMessage({ type: 'turns', turns: this.turns, isCoachSpeaking: false });
    if (this.turns.at(-1)?.prompt?.kind === 'closing' || this.turns.length >= MAX_TURN_COUNT)
      this.announceEnd('complete');
  }

  private async interruptReply(): Promise<void> {
    this.reply?.controller.abort();
    await this.reply?.completion;
  }

  private async stopTurns(): Promise<void> {
    this.isListening = false;
    await this.interruptReply();
    await this.closeLearnerTurn();
    this.cancelDraft();
  }

  private async stopAndSave(state: 'paused' | 'failed'): Promise<void> {
    await this.stopTurns();
    await this.writer.saveSession(this.turns, state);
  }

  private async endSession(reason: 'learner' | 'quota'): Promise<void> {
    await this.stopAndSave('paused');
    this.socket.sendMessage({ type: 'turns', turns: this.turns, isCoachSpeaking: false });
    this.announceEnd(reason);
  }

  private announceEnd(reason: Extract<Message, { type: 'ended' }>['reason']): void {
    this.socket.sendMessage({ type: 'ended', reason });
    this.socket.close();
  }
}
