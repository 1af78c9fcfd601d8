import * as v from 'valibot';
import { LONG_TIMEOUT_MS, type Endpoints } from './endpoint';

export const MAX_CAPSULE_RECORDING_SECONDS = 60;

export const capsuleEndpoints = {
  /** The server stores neither the audio nor the transcript. */
  transcribeCapsuleRecording: {
    method: 'POST',
    path: '/capsule/transcript',
    timeoutMs: LONG_TIMEOUT_MS,
    /** Holds the longest recording, as 16 kHz PCM16 in base64. */
    maxBodyBytes: 2_700_000,
    input: v.object({ pcmBase64: v.string() }),
    output: v.object({ text: v.string() }),
  },
} satisfies Endpoints;
