import { isSupportTurn, MAX_MODEL_WAIT_MS, NetworkError, type ErrorCode, type Turn } from '@coach/contract';
import { assign, sendTo, setup, type ActorRefFrom } from 'xstate';
import { PLAYBACK_RATES } from '@/common/audio/usePlayback';
import { sessionActors, type ActorEvent, type SessionInput } from './actors';

/** Longer than the server's two attempts at the model and its speech synthesis together. */
export const REPLY_TIMEOUT_MS = 75_000;
export const END_TIMEOUT_MS = 5000;
/** A player reports the end of a clip before its last samples have left the speaker and the microphone's buffer. */
export const ECHO_DELAY_MS = 300;

export const INPUT_MODES = ['handsFree', 'pushToTalk', 'typing'] as const;
type InputMode = (typeof INPUT_MODES)[number];
export type EndReason = Extract<ActorEvent, { type: 'ended' }>['reason'];

interface SessionContext {
  input: SessionInput;
  inputMode: InputMode;
  turns: Turn[];
  /** The turn in progress: the learner's interim words, or the coach's sentences so far. */
  partialTurn?: Turn;
  /** The typed turn, until it is in the server's transcript. */
  draftText: string;
  /** True while the reply waits in the model's queue. */
  isQueued: boolean;
  /** The audio of the coach's current turn, one clip a sentence. */
  clips: Uint8Array[];
  clipIndex: number;
  playbackRate: number;
  hasAllClips: boolean;
  /** The audio of the learner's current turn, when input.onTurnRecorded is set. */
  pcmChunks: Uint8Array[];
  level: number;
  remainingSeconds?: number;
  notice?: ErrorCode | 'noSpeech';
  error?: unknown;
  endReason?: EndReason;
}

type SessionEvent =
  | ActorEvent
  | { type: 'setInputMode'; inputMode: InputMode }
  | { type: 'editDraft'; draftText: string }
  | { type: 'typedTurn'; id: string; text: string }
  | { type: 'pressTalk' }
  | { type: 'endTurn' }
  | { type: 'interrupt' }
  | { type: 'replaySlowly' }
  | { type: 'resume' }
  | { type: 'end' };

function applyTurns(context: SessionContext, turns: Turn[]): Partial<SessionContext> {
  const hasDraft = turns.slice(context.turns.length).some(({ text }) => text === context.draftText.trim());
  return { turns, partialTurn: undefined, isQueued: false, draftText: hasDraft ? '' : context.draftText };
}

/**
 * A spoken session, for live talk and for the exam. The socket and the microphone run only in the connected state,
 * and audio is sent only in connected.learner.recording, so the coach's own voice is never streamed or billed.
 */
export const sessionMachine = setup({
  types: { context: {} as SessionContext, events: {} as SessionEvent, input: {} as SessionInput },
  actors: sessionActors,
  actions: {
    forwardToSocket: sendTo('socket', ({ event }) => event),
    setTimeoutError: assign({ error: () => new NetworkError('The server sent no reply before replyTimeout') }),
    // The server saves an answer that a pause cuts short, and the session may never be resumed to confirm it.
    reportPartialRecording: ({ context: { input, turns, partialTurn, pcmChunks } }) => {
      if (partialTurn?.speaker === 'learner' && pcmChunks.length > 0) input.onTurnRecorded?.(turns.length, pcmChunks);
    },
    reportRecording: ({ context: { input, turns, pcmChunks }, event }) => {
      // After a resume the transcript can end with an earlier answer, to which pcmChunks do not belong.
      if (event.type !== 'turns' || event.turns.length <= turns.length) return;
      if (event.turns.at(-1)?.timing && pcmChunks.length > 0) input.onTurnRecorded?.(event.turns.length - 1, pcmChunks);
    },
  },
  guards: { hasServerEnded: ({ context }) => context.endReason !== undefined },
  delays: { replyTimeout: ({ context }) => REPLY_TIMEOUT_MS + (context.isQueued ? MAX_MODEL_WAIT_MS : 0) },
}).createMachine({
  id: 'session',
  context: ({ input }) => ({
    input,
    inputMode: 'handsFree',
    turns: [],
    draftText: '',
    isQueued: false,
    clips: [],
    clipIndex: 0,
    playbackRate: PLAYBACK_RATES.normal,
    hasAllClips: false,
    pcmChunks: [],
    level: 0,
  }),
  initial: 'requestingPermission',
  on: { end: '.ended', editDraft: { actions: assign({ draftText: ({ event }) => event.draftText }) } },
  states: {
    // It ignores pause, since Android reports its permission dialog as the app going to the background.
    requestingPermission: {
      entry: assign({
        clips: [],
        clipIndex: 0,
        hasAllClips: false,
        isQueued: false,
        partialTurn: undefined,
        notice: undefined,
        error: undefined,
      }),
      invoke: {
        src: 'requestPermission',
        input: ({ context }) => context.input,
        onDone: [{ guard: ({ event }) => event.output, target: 'creatingSession' }, { target: 'microphoneDenied' }],
        onError: 'microphoneBusy',
      },
    },
    creatingSession: {
      on: { pause: 'paused' },
      invoke: {
        src: 'createSession',
        input: ({ context }) => context.input,
        onDone: 'connected',
        onError: { target: 'paused', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    connected: {
      invoke: [
        { id: 'socket', src: 'runSocket', input: ({ context }) => context.input },
        { src: 'runMicrophone', input: ({ context }) => context.input },
      ],
      on: {
        turns: [
          {
            guard: ({ event }) => event.isCoachSpeaking,
            target: '.coach',
            actions: [
              'reportRecording',
              assign(({ context, event }) => ({
                ...applyTurns(context, event.turns),
                notice: undefined,
                pcmChunks: [],
              })),
              assign({ clips: [], clipIndex: 0, playbackRate: PLAYBACK_RATES.normal, hasAllClips: false }),
            ],
          },
          {
            actions: [
              'reportRecording',
              assign(({ context, event }) => ({ ...applyTurns(context, event.turns), hasAllClips: true })),
            ],
          },
        ],
        interim: {
          actions: assign(({ event }) => ({
            partialTurn: { speaker: 'learner', text: event.text },
            notice: undefined,
          })),
        },
        coachSentence: {
          actions: assign(({ context, event }) => ({
            partialTurn: { speaker: 'coach', text: (context.partialTurn?.text ?? '') + event.text },
            isQueued: false,
          })),
        },
        clip: { actions: assign({ clips: ({ context, event }) => [...context.clips, event.clip] }) },
        remaining: { actions: assign({ remainingSeconds: ({ event }) => event.seconds }) },
        noSpeech: { actions: assign({ notice: 'noSpeech', pcmChunks: [] }) },
        turnFailed: { actions: assign({ notice: ({ event }) => event.code }) },
        ended: { actions: assign({ endReason: ({ event }) => event.reason }) },
        disconnected: [
          { guard: 'hasServerEnded', target: 'ended' },
          { target: 'paused', actions: assign({ error: ({ event }) => event.error }) },
        ],
        microphoneFailed: 'microphoneBusy',
        setInputMode: { actions: assign({ inputMode: ({ event }) => event.inputMode }) },
        pause: 'paused',
        end: [
          { guard: 'hasServerEnded', target: 'ended' },
          { target: '.ending', actions: 'forwardToSocket' },
        ],
      },
      initial: 'connecting',
      states: {
        connecting: {
          after: { replyTimeout: { target: '#session.paused', actions: 'setTimeoutError' } },
          // A socket that is not yet open would drop the end message.
          on: { end: '#session.ended' },
        },
        coach: {
          on: {
            interrupt: [{ guard: 'hasServerEnded', target: '#session.ended' }, { target: 'learner' }],
            // The closing words play to their end after the server has closed the socket.
            disconnected: { guard: 'hasServerEnded' },
          },
          initial: 'thinking',
          states: {
            thinking: {
              after: { replyTimeout: { target: '#session.paused', actions: 'setTimeoutError' } },
              on: { waiting: { target: 'thinking', reenter: true, actions: assign({ isQueued: true }) } },
              always: [
                { guard: ({ context }) => context.clipIndex < context.clips.length, target: 'speaking' },
                { guard: 'hasServerEnded', target: '#session.ended' },
                { guard: ({ context }) => context.hasAllClips && context.clips.length > 0, target: 'echoDelay' },
                { guard: ({ context }) => context.hasAllClips, target: '#session.connected.learner' },
              ],
            },
            speaking: {
              tags: 'coachAudible',
              exit: assign({ clipIndex: ({ context }) => context.clipIndex + 1 }),
              invoke: {
                src: 'playClip',
                input: ({ context }) => ({
                  device: context.input.device,
                  clip: context.clips[context.clipIndex],
                  rate: context.playbackRate,
                }),
                onDone: 'thinking',
                onError: 'thinking',
              },
            },
            echoDelay: {
              tags: 'coachAudible',
              always: { guard: 'hasServerEnded', target: '#session.ended' },
              after: { [ECHO_DELAY_MS]: '#session.connected.learner' },
            },
          },
        },
        learner: {
          entry: sendTo('socket', ({ context }) => ({
            type: 'listen',
            isHandsFree: context.inputMode === 'handsFree',
          })),
          on: {
            setInputMode: {
              target: 'learner',
              reenter: true,
              actions: assign({ inputMode: ({ event }) => event.inputMode }),
            },
            replaySlowly: { target: 'coach', actions: assign({ clipIndex: 0, playbackRate: PLAYBACK_RATES.slow }) },
          },
          initial: 'muted',
          states: {
            muted: {
              always: { guard: ({ context }) => context.inputMode === 'handsFree', target: 'recording' },
              on: { pressTalk: 'recording', typedTurn: { target: 'sendingText', actions: 'forwardToSocket' } },
            },
            sendingText: { on: { turns: { guard: ({ event }) => !event.isCoachSpeaking, target: 'muted' } } },
            recording: {
              exit: assign({ level: 0 }),
              on: {
                audio: {
                  actions: [
                    'forwardToSocket',
                    assign(({ context, event }) => ({
                      level: event.level,
                      pcmChunks: context.input.onTurnRecorded ? [...context.pcmChunks, event.pcm] : [],
                    })),
                  ],
                },
                endTurn: { target: 'muted', actions: 'forwardToSocket' },
              },
            },
          },
        },
        // Waits for the server to save the last turn, so that the report includes it.
        ending: {
          after: { [END_TIMEOUT_MS]: '#session.ended' },
          on: {
            turns: [
              {
                // A support reply to the last words must be seen, so the session pauses on it.
                guard: ({ context, event }) =>
                  event.turns.length > context.turns.length && isSupportTurn(event.turns.at(-1)),
                target: '#session.paused',
                actions: assign(({ context, event }) => applyTurns(context, event.turns)),
              },
              { actions: 'reportRecording' },
            ],
            disconnected: '#session.ended',
            end: {},
          },
        },
      },
    },
    /** By the learner, by an interruption, or by context.error. */
    paused: {
      entry: 'reportPartialRecording',
      on: { resume: [{ guard: 'hasServerEnded', target: 'ended' }, { target: 'requestingPermission' }] },
    },
    microphoneDenied: { on: { resume: 'requestingPermission' } },
    microphoneBusy: { on: { resume: 'requestingPermission' } },
    ended: { type: 'final' },
  },
});

export type SessionActor = ActorRefFrom<typeof sessionMachine>;
