import { expect, it } from 'vitest';
import { createCommonAdapters } from './createAdapters';

it('requires SPEECH_VOICE with SPEECH_URL', async () => {
  await expect(createCommonAdapters({ SPEECH_URL: 'http://127.0.0.1:1/v1' })).rejects.toThrow(
    'SPEECH_VOICE is required',
  );
});
