import { AudioManager } from 'react-native-audio-api';

let isRecording = false;

/** Does nothing during a recording, which a change to a playback-only category would end. */
export function selectPlaybackSession(): void {
  if (isRecording) return;
  // With the default category, the silent switch of an iPhone mutes audio that the learner asked for.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'spokenAudio',
    iosOptions: ['mixWithOthers'],
  });
}

export async function startRecordingSession(): Promise<void> {
  isRecording = true;
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
  });
  // On Android this audio focus silences notification sounds, and lets the learner's music resume afterwards.
  AudioManager.observeAudioInterruptions('gainTransientExclusive');
  await AudioManager.setAudioSessionActivity(true);
}

export function endRecordingSession(): void {
  isRecording = false;
  AudioManager.observeAudioInterruptions(false);
  selectPlaybackSession();
}
