import { randomUUID } from 'node:crypto';
import { liveSocket, type ServerMessage } from '@coach/contract';
import { expect, vi } from 'vitest';
import { createScriptedTranscriber } from '../dev/transcriber.fake';
import { findSession } from '../src/features/live/queries';
import { FRAME_MS, SILENCE_FRAME, SPEECH_FRAME } from './audio';
import { openSocket, signIn } from './client';
import { createTestServer } from './createTestServer';
import type { TestServer } from './startTestServer';

type LiveMessage = ServerMessage<typeof liveSocket>;

/** Connects to a session and waits for the coach's first turn. */
export async function connectToSession(server: { url: string }, { token }: { token: string }, sessionId: string) {
  const socket = openSocket(server, token, liveSocket, { sessionId, uiLang: 'en' });
  let readCount = 0;

  function sendFrames(frame: Uint8Array, durationMs: number) {
    for (let sentMs = 0; sentMs < durationMs; sentMs += FRAME_MS) socket.sendBinary(frame);
  }

  /** Waits for the next message that matches, and returns it. */
  async function waitForMessage<Type extends LiveMessage['type']>(expected: Partial<LiveMessage> & { type: Type }) {
    const findIndex = () =>
      socket.messages.findIndex(
        (message, index) => index >= readCount && expect.objectContaining(expected).asymmetricMatch(message),
      );
    await vi.waitUntil(() => findIndex() >= 0, { timeout: 20_000, interval: 2 });
    readCount = findIndex() + 1;
    return socket.messages[readCount - 1] as Extract<LiveMessage, { type: Type }>;
  }

  const waitForTurns = async () => (await waitForMessage({ type: 'turns', isCoachSpeaking: false })).turns;

  /** Starts a hands-free turn and sends speech and silence in alternation, for these durations. */
  function sendAudio(...durationsMs: number[]) {
    socket.sendMessage({ type: 'listen', isHandsFree: true });
    durationsMs.forEach((durationMs, index) => sendFrames(index % 2 === 0 ? SPEECH_FRAME : SILENCE_FRAME, durationMs));
  }

  return { ...socket, initialTurns: await waitForTurns(), sendAudio, waitForMessage, waitForTurns };
}

export async function openScenarioSession(server: TestServer) {
  const client = await signIn(server);
  const id = randomUUID();
  await client.createLiveSession({ id, scenarioId: 'scenario-restaurant-order', localDate: '2027-03-01' });
  return {
    server,
    client,
    id,
    socket: await connectToSession(server, client, id),
    getSession: () => findSession(server.database, client.userId, id),
    getUsedSeconds: async () => (await client.getEntitlements()).quotas.liveSeconds.used,
  };
}

/** Each segment of speech is recognized as the next line of script. */
export async function startSession(script: string[], overrides = {}) {
  return openScenarioSession(
    await createTestServer({ transcriber: createScriptedTranscriber(script, Infinity), ...overrides }),
  );
}
