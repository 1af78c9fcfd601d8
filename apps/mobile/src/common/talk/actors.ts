import { liveSocket, type ApiClient, type ClientMessage, type ServerMessage } from '@coach/contract';
import { fromCallback, fromPromise } from 'xstate';
import type { Locale } from '@/common/support/useLocale';
import type { Device } from '@/device/device';
import { createPcmConverter, measureLevel } from '@/common/audio/pcm';

export interface SessionInput {
  api: ApiClient;
  device: Device;
  sessionId: string;
  locale: Locale;
  /** Creates the session on the server. It is called before every connection, so it must be idempotent. */
  createSession: () => Promise<unknown>;
  /** Receives the audio of each spoken turn, for a feature that keeps it on the phone. */
  onTurnRecorded?: (turnIndex: number, pcmChunks: Uint8Array[]) => void;
}

type SocketCommand = ClientMessage<typeof liveSocket> | { type: 'audio'; pcm: Uint8Array };

export type ActorEvent =
  | ServerMessage<typeof liveSocket>
  | { type: 'clip'; clip: Uint8Array }
  | { type: 'disconnected'; error: Error | undefined }
  | { type: 'audio'; pcm: Uint8Array; level: number }
  | { type: 'microphoneFailed' }
  | { type: 'pause' };

export const sessionActors = {
  requestPermission: fromPromise<boolean, SessionInput>(({ input }) => input.device.microphone.requestPermission()),

  createSession: fromPromise<unknown, SessionInput>(({ input }) => input.createSession()),

  runSocket: fromCallback<SocketCommand, SessionInput>(({ input: { api, sessionId, locale }, sendBack, receive }) => {
    const connection = api.connect(
      liveSocket,
      { sessionId, ...locale },
      {
        onMessage: sendBack,
        onBinary: (clip) => sendBack({ type: 'clip', clip }),
        onClose: (error) => sendBack({ type: 'disconnected', error }),
      },
    );
    receive((command) =>
      command.type === 'audio' ? connection.sendBinary(command.pcm) : connection.sendMessage(command),
    );
    return connection.close;
  }),

  runMicrophone: fromCallback<{ type: never }, SessionInput>(({ input: { device }, sendBack }) => {
    const controller = new AbortController();
    const convertToPcm = createPcmConverter();
    device.microphone
      .captureAudio(
        {
          onSamples: (samples, sampleRate) =>
            sendBack({ type: 'audio', pcm: convertToPcm(samples, sampleRate), level: measureLevel(samples) }),
          onInterruption: () => sendBack({ type: 'pause' }),
        },
        controller.signal,
      )
      .catch(() => sendBack({ type: 'microphoneFailed' }));
    return () => controller.abort();
  }),

  playClip: fromPromise<unknown, { device: Device; clip: Uint8Array | undefined; rate: number }>(
    async ({ input: { device, clip, rate }, signal }) => clip && device.player.playClip(clip, { rate, signal }),
  ),
};
