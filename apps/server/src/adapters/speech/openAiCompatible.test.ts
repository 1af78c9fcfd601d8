import { expect, it } from 'vitest';
import { FAILING_RESPONDERS, startHttpStub } from '../../../test/httpStub';
import { createOpenAiCompatibleSpeech } from './openAiCompatible';

it('requests MP3 for the text without markup', async () => {
  const { url, requests } = await startHttpStub((response) =>
    response.writeHead(200, { 'content-type': 'audio/mpeg' }).end('audio'),
  );

  const audio = await createOpenAiCompatibleSpeech({
    url: `${url}/v1`,
    modelName: 'model',
    voices: { spain: 'other', latinAmerica: 'voice' },
  }).synthesizeSpeech('**Hola** 👋', { variety: 'latinAmerica' });

  expect(requests).toMatchObject([
    { url: '/v1/audio/speech', body: '{"model":"model","voice":"voice","input":"Hola","response_format":"mp3"}' },
  ]);
  expect(Buffer.from(audio).toString()).toBe('audio');
});

it.each(FAILING_RESPONDERS)('fails on %s', async (_, respond) => {
  const { url } = await startHttpStub(respond);

  await expect(
    createOpenAiCompatibleSpeech({
      url,
      modelName: 'model',
      voices: { spain: 'voice' },
      timeoutMs: 200,
    }).synthesizeSpeech('Hola'),
  ).rejects.toThrow();
});
