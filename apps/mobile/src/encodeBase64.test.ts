import fc from 'fast-check';
import { encodeBase64 } from './encodeBase64';

it('agrees with Buffer at any length', () => {
  fc.assert(
    fc.property(fc.nat(40_000), (length) => {
      const bytes = Uint8Array.from({ length }, (_, index) => index * 7);

      expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
    }),
    { seed: 1, numRuns: 20 },
  );
});
