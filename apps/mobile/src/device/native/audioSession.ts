import { AudioManager } from 'react-native-audio-api';

/** Exceeds the usual gap between a turn and its reply, so that other apps' audio does not resume inside a talk. */
export const IDLE_TIMEOUT_MS = 5000;

let isRecording = false;
let activeTaskCount = 0;
let idleTimer: ReturnType<typeof setTimeout> | undefined;
let deactivationPromise: Promise<unknown> | undefined;

/** iOS resumes the audio of other apps only on deactivation. */
function deactivateSession(): void {
  deactivationPromise = AudioManager.setAudioSessionActivity(false).catch((error: unknown) =>
    console.warn('Deactivating the audio session failed', error),
  );
}

/** Deactivation stops playback and recording, so it never overlaps a task. */
async function runInSession(task: () => Promise<void>): Promise<void> {
  clearTimeout(idleTimer);
  activeTaskCount++;
  try {
    await deactivationPromise;
    await task();
  } finally {
    activeTaskCount--;
    if (activeTaskCount === 0) idleTimer = setTimeout(deactivateSession, IDLE_TIMEOUT_MS);
  }
}

/** With the default category, the silent switch of an iPhone mutes playback. */
function selectPlaybackCategory(): void {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'spokenAudio',
    iosOptions: ['mixWithOthers'],
  });
}

export function runInPlaybackSession(task: () => Promise<void>): Promise<void> {
  return runInSession(() => {
    // A playback-only category would end the recording.
    if (!isRecording) selectPlaybackCategory();
    return task();
  });
}

export function runInRecordingSession(task: () => Promise<void>): Promise<void> {
  return runInSession(async () => {
    isRecording = true;
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      iosMode: 'default',
      iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
    });
    // On Android this audio focus silences notification sounds, and lets other apps' audio resume afterwards.
    AudioManager.observeAudioInterruptions('gainTransientExclusive');
    try {
      await AudioManager.setAudioSessionActivity(true);
      await task();
    } finally {
      isRecording = false;
      AudioManager.observeAudioInterruptions(false);
      selectPlaybackCategory();
    }
  });
}
