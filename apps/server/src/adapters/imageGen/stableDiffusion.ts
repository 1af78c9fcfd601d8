import { ofetch } from 'ofetch';
import * as v from 'valibot';
import type { ImageGen } from './imageGen';

const responseSchema = v.object({ data: v.looseTuple([v.object({ b64_json: v.pipe(v.string(), v.nonEmpty()) })]) });

/** For the server of stable-diffusion.cpp. url is its base, such as http://localhost:1234/v1. */
export function createStableDiffusionImageGen({
  url,
  timeoutMs = 180_000,
}: {
  url: string;
  timeoutMs?: number;
}): ImageGen {
  return {
    async generateImage(prompt) {
      const response = await ofetch('/images/generations', {
        baseURL: url,
        method: 'POST',
        // The server reads text in angle brackets as directives.
        body: { prompt: prompt.replace(/[<>]/g, ''), n: 1, size: '512x512' },
        signal: AbortSignal.timeout(timeoutMs),
      });
      return Buffer.from(v.parse(responseSchema, response).data[0].b64_json, 'base64');
    },
  };
}
