import {
  ApiError,
  hasErrorCode,
  isSupportTurn,
  MODEL_TIMEOUT_MS,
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
import { endsInDisclosure, startCoachTurn, type CoachScript, type CoachTurn } from './coachTurn';
import { LearnerTurn } from './learnerTurn';
import { toClientTurn, type SessionWriter, type StoredTurn } from './storedSession';

const NO_SPEECH_PROMPT_MS = 10_000;
/** After this many prompts in a row the session pauses, so that silence does not use up the minutes. */
const MAX_NO_SPEECH_COUNT = 3;
/** The phone sends nothing while it waits for a reply. */
export const IDLE_TIMEOUT_MS = MODEL_TIMEOUT_MS;
const MAX_AUDIO_LEAD_MS = 60_000;
const MAX_TURN_COUNT = 400;
/** A typed disclosure is free, so past this many support replies it replaces the previous one in the transcript. */
const MAX_SUPPORT_TURN_COUNT = 5;

type Message = ServerMessage<typeof liveSocket>;

/** Takes turns between the learner and the coach over one socket. Its public methods are called one at a time. */
export class LiveConnection {
  private turns: StoredTurn[];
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
    private readonly script: CoachScript,
  ) {
    this.turns = writer.session.turns;
    this.startTime = dependencies.clock.now().getTime();
    this.idleTimer = setTimeout(socket.close, IDLE_TIMEOUT_MS);
  }

  /** The coach opens, answers a turn that is unanswered, or repeats their last turn. */
  start(): void {
    this.socket.sendMessage({ type: 'remaining', seconds: this.writer.meter.getRemainingSeconds() });
    const coachTurn = this.planCoachTurn(this.turns);
    if (this.turns.at(-1)?.speaker !== 'coach') return this.startReply(coachTurn);

    const savedTurns = this.turns;
    this.turns = savedTurns.slice(0, -1);
    // The transcript keeps the last turn even when its repetition is interrupted.
    this.startReply(coachTurn, async () => {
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

    const turn = (this.learnerTurn ??= this.startLearnerTurn());
    this.idleTimer.refresh();
    await Promise.all([this.chargeAudio(pcm.length / PCM_BYTES_PER_MS), turn.processAudio(pcm)]);
    if (!this.isListening) return;

    if (this.writer.meter.getRemainingMs() <= 0) return this.endSession('quota');
    const isSilentTooLong = turn.audioMs >= NO_SPEECH_PROMPT_MS && !turn.hasWords();
    if (turn.isTooLong() || isSilentTooLong || (this.isHandsFree && turn.hasEnded(this.script.silenceTimeouts))) {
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

  /** Each second is saved as it begins, so a connection that takes over sees all that this one can still use. */
  private async chargeAudio(durationMs: number): Promise<void> {
    const { meter } = this.writer;
    const previousSeconds = meter.getRemainingSeconds();
    meter.addAudio(durationMs);
    if (meter.getRemainingSeconds() === previousSeconds) return;

    this.socket.sendMessage({ type: 'remaining', seconds: meter.getRemainingSeconds() });
    await this.trySaveSession();
  }

  /** Throws only when another connection has taken over. A failed write must not cut off a disclosure or its reply. */
  private async trySaveSession(): Promise<void> {
    try {
      await this.writer.saveSession(this.turns, 'live');
    } catch (err) {
      if (hasErrorCode(err, 'session_ended')) throw err;
      this.dependencies.logger.error({ err }, 'live session not saved');
    }
  }

  private sendTurns(isCoachSpeaking: boolean): void {
    this.socket.sendMessage({ type: 'turns', turns: this.turns.map(toClientTurn), isCoachSpeaking });
  }

  private planCoachTurn(turns: Turn[]): CoachTurn {
    return startCoachTurn(this.dependencies, this.script, turns);
  }

  private startLearnerTurn(): LearnerTurn {
    this.writer.meter.startTurn();
    const { transcriber, grammarChecker } = this.dependencies;
    return new LearnerTurn(transcriber, grammarChecker, this.script.findExpectedAnswer(this.turns), {
      onText: (text, isStable) => {
        this.socket.sendMessage({ type: 'interim', text });
        if (this.draft?.text === text) return;
        this.cancelDraft();
        if (isStable)
          this.draft = { text, coachTurn: this.planCoachTurn([...this.turns, { speaker: 'learner', text }]) };
      },
      onError: (cause) => {
        this.isListening = false;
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
    if (!this.isListening) return;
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
    this.startReply(coachTurn, async (isCharged) => {
      if (!isCharged) meter.refundTurn();
    });
  }

  private async answerTypedTurn(id: string, text: string): Promise<void> {
    const { database, logger } = this.dependencies;
    const chargeKey: ChargeKey = { userId: this.userId, kind: 'interactions', idempotencyKey: id };
    await this.stopTurns();
    if (mentionsSelfHarm(text)) return this.answerTypedDisclosure(text);
    try {
      await reserveQuota(this.dependencies, chargeKey);
    } catch (error) {
      this.socket.sendMessage({ type: 'turnFailed', code: reportError(error, logger).error.code });
      return this.sendTurns(false);
    }

    this.turns = [...this.turns, { speaker: 'learner', text }];
    this.startReply(this.planCoachTurn(this.turns), (isCharged) =>
      (isCharged ? confirmReservation : releaseReservation)(database, chargeKey),
    );
  }

  private answerTypedDisclosure(text: string): void {
    const isOverLimit =
      isSupportTurn(this.turns.at(-1)) && this.turns.filter(isSupportTurn).length >= MAX_SUPPORT_TURN_COUNT;
    this.turns = [...(isOverLimit ? this.turns.slice(0, -2) : this.turns), { speaker: 'learner', text }];
    this.startReply(this.planCoachTurn(this.turns));
  }

  /** The reply runs outside the frame queue, so that the learner can interrupt it. onSettled precedes the save. */
  private startReply(coachTurn: CoachTurn, onSettled?: (isCharged: boolean) => Promise<void>): void {
    this.isListening = false;
    this.sendTurns(true);
    if (this.dependencies.modelQueue.hasBacklog()) this.socket.sendMessage({ type: 'waiting' });
    const completion = this.sendReply(coachTurn)
      .then(onSettled)
      .then(() => this.finishReply())
      .catch(this.socket.fail);
    this.reply = { controller: coachTurn.controller, completion };
  }

  /** Returns whether the turn is charged: a failed reply and a support reply are not. An interrupted reply is. */
  private async sendReply({ sentences, controller: { signal } }: CoachTurn): Promise<boolean> {
    let turn: Turn = { speaker: 'coach', text: '' };
    try {
      for await (const { text, prompt, audio } of sentences) {
        if (signal.aborted) break;
        turn = { ...turn, text: turn.text + text, prompt };
        this.socket.sendMessage({ type: 'coachSentence', text });
        if (audio) this.socket.sendBinary(audio);
      }
      return !isSupportTurn(turn);
    } catch (error) {
      if (!signal.aborted)
        this.socket.sendMessage({ type: 'turnFailed', code: reportError(error, this.dependencies.logger).error.code });
      return signal.aborted;
    } finally {
      if (turn.text) this.turns = [...this.turns, { ...turn, text: turn.text.trim() }];
    }
  }

  private async finishReply(): Promise<void> {
    const lastTurn = this.turns.at(-1);
    await (isSupportTurn(lastTurn) ? this.trySaveSession() : this.writer.saveSession(this.turns, 'live'));
    this.socket.sendMessage({ type: 'remaining', seconds: this.writer.meter.getRemainingSeconds() });
    this.sendTurns(false);
    if (lastTurn?.prompt?.kind === 'closing' || this.turns.length >= MAX_TURN_COUNT) this.announceEnd('complete');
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

  /** A disclosure that the stop cuts off still gets its reply, at least in the transcript. */
  private async stopAndSave(state: 'paused' | 'failed'): Promise<void> {
    await this.stopTurns();
    if (endsInDisclosure(this.turns)) this.startReply(this.planCoachTurn(this.turns));
    await this.reply?.completion;
    await this.writer.saveSession(this.turns, state);
  }

  private async endSession(reason: 'learner' | 'quota'): Promise<void> {
    await this.stopAndSave('paused');
    this.sendTurns(false);
    this.announceEnd(reason);
  }

  private announceEnd(reason: Extract<Message, { type: 'ended' }>['reason']): void {
    this.socket.sendMessage({ type: 'ended', reason });
    this.socket.close();
  }
}
