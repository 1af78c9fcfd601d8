import type { Microphone } from '@/device/microphone';
import type { Player } from '@/device/player';

/** Reports no Spanish voice, so the preview plays the server's speech. */
export const browserPlayer: Player = {
  listSpanishVoices: async () => [],
  speakText: () => Promise.reject(new Error('The preview has no voice')),
  playClip: (bytes, { rate, signal }) =>
    new Promise((resolve, reject) => {
      const audio = new Audio(URL.createObjectURL(new Blob([bytes.slice()])));
      audio.playbackRate = rate;
      audio.onpause = () => resolve();
      signal.addEventListener('abort', () => audio.pause());
      audio.play().catch(reject);
    }),
  playEffect: (bytes) =>
    void browserPlayer.playClip(bytes, { rate: 1, signal: new AbortController().signal }).catch(console.warn),
};

function toggleScriptedNotice(isVisible: boolean): void {
  document.getElementById('scripted-notice')?.toggleAttribute('hidden', !isVisible);
}

export const browserMicrophone: Microphone = {
  requestPermission: async () => (await navigator.permissions.query({ name: 'microphone' })).state !== 'denied',
  async captureAudio({ onSamples }, signal) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const context = new AudioContext();
    const processor = context.createScriptProcessor(2048, 1, 1);
    processor.onaudioprocess = ({ inputBuffer }) => onSamples(inputBuffer.getChannelData(0), context.sampleRate);
    context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
    toggleScriptedNotice(!process.env.EXPO_PUBLIC_TRANSCRIBER_URL);
    if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
    toggleScriptedNotice(false);
    stream.getTracks().forEach((track) => track.stop());
    await context.close();
  },
};
