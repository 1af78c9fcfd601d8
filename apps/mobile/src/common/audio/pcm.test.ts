import fc from 'fast-check';
import { createPcmConverter } from './pcm';

function createTone(frequency: number, sampleRate: number) {
  return Float32Array.from(
    { length: sampleRate },
    (_, index) => Math.cos((2 * Math.PI * frequency * index) / sampleRate) / 2,
  );
}

const countSignChanges = (samples) =>
  samples.filter((sample, index) => index > 0 && sample < 0 !== samples[index - 1] < 0).length;

it.each([8000, 16_000, 44_100, 48_000])('keeps the duration and pitch of a tone sampled at %i Hz', (sampleRate) => {
  const samples = new Int16Array(createPcmConverter()(createTone(440, sampleRate), sampleRate).buffer);

  expect(samples.length).toBeCloseTo(16_000, -1);
  expect(countSignChanges(samples)).toBe(880);
});

it('gives the same bytes wherever the stream is split into buffers', () => {
  const tone = createTone(440, 44_100).subarray(0, 500);
  const property = fc.property(fc.nat(tone.length), (splitIndex) => {
    const convertToPcm = createPcmConverter();

    expect([
      ...convertToPcm(tone.subarray(0, splitIndex), 44_100),
      ...convertToPcm(tone.subarray(splitIndex), 44_100),
    ]).toEqual([...createPcmConverter()(tone, 44_100)]);
  });

  fc.assert(property, { seed: 1 });
});
