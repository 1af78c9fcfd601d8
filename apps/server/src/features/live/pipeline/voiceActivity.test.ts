import { SAMPLE_RATE } from '@coach/contract';
import { expect, it, onTestFinished } from 'vitest';
import { createSeededRandom } from '../../../../../../packages/content/test/random';
import { SPEECH_FRAME } from '../../../../test/audio';
import { VoiceActivity } from './voiceActivity';

function createVoiceActivity() {
  const voiceActivity = new VoiceActivity();
  onTestFinished(() => voiceActivity.close());
  return voiceActivity;
}

it('counts loud steady noise after speech as silence', () => {
  const random = createSeededRandom();
  const noise = Int16Array.from({ length: SAMPLE_RATE }, () => 4000 * (random() - 0.5));
  const voiceActivity = createVoiceActivity();

  voiceActivity.processAudio(Buffer.concat([SPEECH_FRAME, Buffer.from(noise.buffer)]));

  expect(voiceActivity.silenceMs).toBe(1000);
});

it('counts a vowel that is held for 3 s as speech', () => {
  const voiceActivity = createVoiceActivity();

  voiceActivity.processAudio(Buffer.concat(Array(30).fill(SPEECH_FRAME)));

  expect(voiceActivity.silenceMs).toBe(0);
});
