import { expect, it } from 'vitest';
import { readBytes, readJsonLines } from './responseBody';

it('rejects a body that is shorter than its Content-Length', async () => {
  const response = new Response('abc', { headers: { 'content-length': '10' } });

  await expect(readBytes(response)).rejects.toThrow('Content-Length is 10, received 3 bytes');
});

it.each([{}, { 'content-length': '3' }, { 'content-length': '23', 'content-encoding': 'gzip' }])(
  'reads a complete body with the headers %j',
  async (headers) => {
    expect(await readBytes(new Response('abc', { headers }))).toHaveLength(3);
  },
);

it('rejects JSON lines that end inside a line', async () => {
  const response = new Response('{"type":"delta"}\n{"type":"exch');

  await expect(readJsonLines(response, () => undefined)).rejects.toThrow('The body ended inside a line');
});
