import { expect, it } from 'vitest';
import { FAILING_RESPONDERS, respondWithJson, startHttpStub } from '../../../test/httpStub';
import { createStableDiffusionImageGen } from './stableDiffusion';

it('sends the prompt without angle brackets and decodes the image', async () => {
  const { url, requests } = await startHttpStub(respondWithJson({ data: [{ b64_json: btoa('image') }] }));

  const image = await createStableDiffusionImageGen({ url: `${url}/v1` }).generateImage('a dog <lora:x:1>');

  expect([requests[0].url, JSON.parse(requests[0].body).prompt, image.toString()]).toEqual([
    '/v1/images/generations',
    'a dog lora:x:1',
    'image',
  ]);
});

it.each(FAILING_RESPONDERS)('fails on %s', async (_, respond) => {
  const { url } = await startHttpStub(respond);

  await expect(createStableDiffusionImageGen({ url, timeoutMs: 200 }).generateImage('a dog')).rejects.toThrow();
});
