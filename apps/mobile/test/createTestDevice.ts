import { randomUUID } from 'node:crypto';
import { createFakeMicrophone } from './fakeMicrophone';
import { server } from './server';
import { openSqliteDatabase } from './sqlite';

/** Playback lasts until it is stopped or the test finishes it. */
export function createFakePlayer(voiceId: string | undefined) {
  const playbacks = [];
  const startPlayback = (playback) =>
    new Promise<void>((resolve) => {
      playbacks.push({ ...playback, finish: resolve });
      playback.signal.addEventListener('abort', () => resolve());
    });
  return {
    playbacks,
    findSpanishVoice: async () => voiceId,
    speakText: (text, _voiceId, options) => startPlayback({ text, ...options }),
    playClip: (bytes, options) => startPlayback({ clip: Buffer.from(bytes).toString(), ...options }),
  };
}

/** A phone whose keychain and databases outlive a render, so rendering it again is a restart. */
export function createTestDevice(overrides = {}) {
  const keychainItems = new Map();
  const databases = new Map();
  let networkListener;
  let isOnline = true;
  let time = '2027-03-01T10:00:00Z';

  return {
    apiUrl: server.url,
    fetch: (...parameters) =>
      isOnline ? globalThis.nodeFetch(...parameters) : Promise.reject(new TypeError('Network request failed')),
    WebSocket: globalThis.NodeWebSocket,
    clock: { now: () => new Date(time), getTimeZone: () => 'Europe/Dublin' },
    createId: randomUUID,
    listLanguageCodes: () => ['en'],
    keychain: {
      getItem: (key) => keychainItems.get(key) ?? null,
      setItem: async (key, value) => void keychainItems.set(key, value),
      deleteItem: async (key) => void keychainItems.delete(key),
    },
    openDatabase(fileName) {
      if (!databases.has(fileName)) databases.set(fileName, openSqliteDatabase());
      return databases.get(fileName);
    },
    subscribeToNetwork(listener) {
      networkListener = listener;
      listener(isOnline);
      return () => (networkListener = undefined);
    },
    playHaptic: jest.fn(),
    player: createFakePlayer('spanish-voice'),
    microphone: createFakeMicrophone(),
    sharePdf: jest.fn(async () => undefined),
    DatePicker: () => null,

    setOnline(newIsOnline: boolean) {
      isOnline = newIsOnline;
      networkListener?.(isOnline);
    },
    setTime: (newTime: string) => void (time = newTime),
    ...overrides,
  };
}
