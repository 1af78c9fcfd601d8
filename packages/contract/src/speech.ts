import { VARIETIES } from '@coach/domain';
import * as v from 'valibot';
import type { Endpoints } from './endpoint';
import { createTextSchema } from './fields';
import type { SocketEndpoint } from './sockets';

const MAX_SPEECH_TEXT_LENGTH = 2000;
export const MAX_EXPECTED_TEXT_LENGTH = 500;
export const MAX_UTTERANCE_SECONDS = 20;

export const speechEndpoints = {
  getSpeech: {
    method: 'GET',
    path: '/speech',
    input: v.object({ text: createTextSchema(MAX_SPEECH_TEXT_LENGTH), variety: v.optional(v.picklist(VARIETIES)) }),
    contentType: 'audio/mpeg',
  },
} satisfies Endpoints;

/** Transcribes one utterance, sent as binary frames of PCM. The server stores neither the audio nor the transcript. */
export const recognitionSocket = {
  path: '/speech/recognition',
  input: v.object({ expectedText: v.pipe(v.string(), v.maxLength(MAX_EXPECTED_TEXT_LENGTH)) }),
  clientMessage: v.object({ type: v.literal('end') }),
  serverMessage: v.variant('type', [
    v.object({ type: v.literal('ready') }),
    v.object({ type: v.literal('transcript'), text: v.string() }),
  ]),
} satisfies SocketEndpoint;
