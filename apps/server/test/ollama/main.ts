// Tests the AIModel adapter against a running Ollama: npm run test:ollama -- http://localhost:11434
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, it } from 'node:test';
import { ofetch } from 'ofetch';
import * as v from 'valibot';
import { generateJson, generateText } from '../../src/adapters/aiModel/aiModel';
import { createOpenAiCompatibleModel } from '../../src/adapters/aiModel/openAiCompatible';
import { buildModelFile } from './buildModelFile';

const [baseURL] = process.argv.slice(2);
if (!baseURL) throw new Error("Pass Ollama's URL as the argument");

const modelName = 'coach-contract-test';
const modelFile = buildModelFile();
const digest = `sha256:${createHash('sha256').update(modelFile).digest('hex')}`;
await ofetch(`/api/blobs/${digest}`, { baseURL, method: 'POST', body: modelFile });
await ofetch('/api/create', {
  baseURL,
  method: 'POST',
  body: { model: modelName, files: { 'model.gguf': digest }, stream: false },
});
after(() => ofetch('/api/delete', { baseURL, method: 'DELETE', body: { model: modelName } }));

const aiModel = createOpenAiCompatibleModel({ url: `${baseURL}/v1`, modelName });
const request = {
  task: 'test',
  instructions: 'Answer.',
  facts: {},
  messages: [{ role: 'user', content: '¿Qué tal?' }],
  maxTokens: 1000,
};
// At temperature 0 random weights never end a free string, so the schema has none.
const schema = v.object({ isSafe: v.boolean(), level: v.picklist(['A1', 'B2']) });

it('streams text up to the token limit', async () => {
  assert.match(await generateText(aiModel, { ...request, maxTokens: 20 }), /^.{1,20}$/);
});

it('returns JSON that matches the schema', async () => {
  assert.ok(v.is(schema, await generateJson(aiModel, request, schema)));
});

it('fails on JSON that is cut at the token limit', async () => {
  await assert.rejects(generateJson(aiModel, { ...request, maxTokens: 5 }, schema), { code: 'coach_unavailable' });
});

it('fails on an unknown model', async () => {
  await assert.rejects(
    generateText(createOpenAiCompatibleModel({ url: `${baseURL}/v1`, modelName: 'missing' }), request),
    { code: 'coach_unavailable' },
  );
});
