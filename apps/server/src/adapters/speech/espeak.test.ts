import { expect, it } from 'vitest';
import { createEspeakSpeech } from './espeak';
import { removeUnspeakableText } from './speech';

const BYTES_PER_SECOND = 32_000 / 8;
const speech = createEspeakSpeech();

it('returns MPEG-2 Layer III frames', async () => {
  const audio = await speech.synthesizeSpeech('Hola');

  expect([audio[0], audio[1]]).toEqual([0xff, 0xf3]);
});

it('speaks ten words in two to six seconds', async () => {
  const audio = await speech.synthesizeSpeech('Mañana vamos a la playa con mis primos de Valencia.');

  expect(audio.length / BYTES_PER_SECOND).toSatisfy((seconds) => seconds > 2 && seconds < 6);
});

it('returns no audio after an abort', async () => {
  await expect(speech.synthesizeSpeech('Hola', { signal: AbortSignal.abort() })).rejects.toThrow('aborted');
});

it('removes markup and emoji', () => {
  expect(removeUnspeakableText('**¡Hola!** 👋🏽 <break time="60s"/> [[a]] ¿Qué tal?')).toBe('¡Hola! a ¿Qué tal?');
});

it('pronounces z differently for Latin America', async () => {
  expect(await speech.synthesizeSpeech('zumo', { variety: 'latinAmerica' })).not.toEqual(
    await speech.synthesizeSpeech('zumo'),
  );
});
