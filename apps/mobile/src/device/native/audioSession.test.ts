import { AudioManager } from 'react-native-audio-api';
import { IDLE_TIMEOUT_MS, runInPlaybackSession, runInRecordingSession } from './audioSession';

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => true),
  },
}));
jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());

it('deactivates the session once it is idle after a recording', async () => {
  await runInRecordingSession(async () => undefined);

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(AudioManager.setAudioSessionActivity.mock.calls).toEqual([[true], [false]]);
});

it('deactivates the session after a recording fails', async () => {
  await expect(runInRecordingSession(() => Promise.reject(new Error('busy')))).rejects.toThrow('busy');

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

it('keeps the session active while a clip plays after a recording', async () => {
  await runInRecordingSession(async () => undefined);
  void runInPlaybackSession(() => new Promise(() => undefined));

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(AudioManager.setAudioSessionActivity.mock.calls).toEqual([[true]]);
});
