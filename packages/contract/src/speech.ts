import * as v from 'valibot';
import type { Endpoints } from './endpoint';
import { createTextSchema } from './fields';

const MAX_SPEECH_TEXT_LENGTH = 2000;

export const speechEndpoints = {
  getSpeech: {
    method: 'GET',
    path: '/speech',
    input: v.object({ text: createTextSchema(MAX_SPEECH_TEXT_LENGTH) }),
    contentType: 'audio/mpeg',
  },
} satisfies Endpoints;
