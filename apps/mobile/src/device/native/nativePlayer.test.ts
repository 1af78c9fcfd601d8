import { getAvailableVoicesAsync } from 'expo-speech';
import { AppState } from 'react-native';
import { AudioContext } from 'react-native-audio-api';
import { createNativePlayer } from './nativePlayer';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn() }));
jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(),
  AudioManager: { setAudioSessionOptions: jest.fn() },
}));

jest.useFakeTimers();

/** Returns the calls in order. Each clip ends as soon as it starts. */
function mockAudioContext(overrides = {}) {
  const calls = [];
  AudioContext.mockImplementation(() => {
    calls.push('create');
    return {
      resume: async () => calls.push('resume'),
      suspend: async () => calls.push('suspend'),
      close: async () => calls.push('close'),
      decodeAudioData: async () => ({}),
      createBufferSource: () => ({
        playbackRate: {},
        connect: jest.fn(),
        disconnect: jest.fn(),
        stop: jest.fn(),
        start() {
          calls.push('start');
          this.onEnded();
        },
      }),
      ...overrides,
    };
  });
  return calls;
}

function playTwoClips() {
  const player = createNativePlayer();
  const options = { rate: 1, signal: new AbortController().signal };
  return Promise.all([player.playClip(Uint8Array.of(1), options), player.playClip(Uint8Array.of(2), options)]);
}

it('plays clips sequentially on one context', async () => {
  const calls = mockAudioContext();

  await playTwoClips();

  expect(calls).toEqual(['create', 'start', 'suspend', 'resume', 'start', 'suspend']);
});

it('replaces a context that cannot resume', async () => {
  const calls = mockAudioContext({ resume: () => Promise.reject(new Error('Failed to resume audio context.')) });

  await playTwoClips();

  expect(calls).toEqual(['create', 'start', 'suspend', 'close', 'create', 'start', 'suspend']);
});

it('finds no voice when the speech engine cannot list them', async () => {
  getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

  expect(await createNativePlayer().listSpanishVoices()).toEqual([]);
});

it('lists the voices again after a return to the foreground', async () => {
  getAvailableVoicesAsync.mockResolvedValueOnce([{ identifier: 'monica', language: 'es-ES' }]).mockResolvedValue([]);
  const player = createNativePlayer();
  await player.listSpanishVoices();
  const [, appStateListener] = AppState.addEventListener.mock.lastCall;

  appStateListener('active');

  expect(await player.listSpanishVoices()).toEqual([]);
});
