import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { View } from 'react-native';
import { createTestCardBilling } from '../dev/testCardBilling';
import { createFakeMicrophone } from './fakeMicrophone';
import { createFakeNotifications } from './fakeNotifications';
import { server } from './server';
import { openSqliteDatabase } from './sqlite';

/** Playback lasts until it is stopped or the test finishes it. */
export function createFakePlayer(voices = [{ id: 'spanish-voice', language: 'es-ES' }]) {
  const playbacks = [];
  const startPlayback = (playback) =>
    new Promise<void>((resolve) => {
      playbacks.push({ ...playback, finish: resolve });
      playback.signal.addEventListener('abort', () => resolve());
    });
  return {
    playbacks,
    playEffect: jest.fn(),
    listSpanishVoices: async () => voices,
    speakText: (text, voiceId, options) => startPlayback({ text, voiceId, ...options }),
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
  const clock = { now: () => new Date(time), getTimeZone: () => 'Europe/Dublin' };
  const askCardNumber = jest.fn(() => '4242 4242 4242 4242');
  const sharedFiles = [];

  return {
    apiUrl: server.url,
    fetch: (...parameters) =>
      isOnline ? globalThis.nodeFetch(...parameters) : Promise.reject(new TypeError('Network request failed')),
    WebSocket: globalThis.NodeWebSocket,
    clock,
    createId: randomUUID,
    listLanguageCodes: () => ['en'],
    getRegion: () => 'IE',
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
    player: createFakePlayer(),
    microphone: createFakeMicrophone(),
    pickFile: jest.fn(async () => undefined),
    sharePdf: jest.fn(async () => undefined),
    DatePicker: () => null,
    TimePicker: (props) => createElement(View, { testID: 'time-picker', ...props }),
    deleteDatabase: (fileName) => void databases.delete(fileName),
    billing: createTestCardBilling({ clock, createId: randomUUID, askCardNumber, openSubscriptionSettings: jest.fn() }),
    notifications: createFakeNotifications(),
    sharing: {
      async shareFile({ name, chunks }) {
        let text = '';
        for await (const chunk of chunks) text += chunk;
        sharedFiles.push({ name, text });
      },
      shareRemoteFile: async ({ name, downloadBytes }) =>
        void sharedFiles.push({ name, text: Buffer.from(await downloadBytes()).toString() }),
      deleteSharedFiles: () => void sharedFiles.splice(0),
    },
    updateWidget: jest.fn(async () => undefined),

    askCardNumber,
    databases,
    sharedFiles,
    setOnline(newIsOnline: boolean) {
      isOnline = newIsOnline;
      networkListener?.(isOnline);
    },
    setTime: (newTime: string) => void (time = newTime),
    ...overrides,
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A phone whose POST requests to path are recorded, and stay unanswered until failRequests is called. */
export function createStallingDevice(path: string) {
  const device = createTestDevice();
  const stalledRequests = [];
  const fetch = (url, options) =>
    url.endsWith(path) && options.method === 'POST'
      ? new Promise((_, reject) => stalledRequests.push({ reject }))
      : device.fetch(url, options);
  const failRequests = () => stalledRequests.forEach(({ reject }) => reject(new TypeError('Network request failed')));
  return { ...device, fetch, stalledRequests, failRequests };
}

/** A phone whose first request to path is processed by the server, and whose response is then lost. */
export function createResponseLosingDevice(path: string): TestDevice {
  const device = createTestDevice();
  let hasLostResponse = false;
  async function fetch(url: string, options: RequestInit) {
    const response = await device.fetch(url, options);
    if (hasLostResponse || !url.endsWith(path)) return response;
    hasLostResponse = true;
    await response.text();
    throw new TypeError('Network request failed');
  }
  return { ...device, fetch };
}
