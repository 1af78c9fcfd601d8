import { MAX_UPLOAD_BYTES } from '@coach/contract';
import { expect, it } from 'vitest';
import { createClassWithStudent } from '../../../../test/classes';
import { setUpSharedServer } from '../../../../test/createTestServer';

const server = setUpSharedServer();
const createWords = (length) =>
  Array.from({ length }, (_, index) => ({ es: `palabra ${index}`, meaning: `word ${index}` }));

async function shareResource(content) {
  const { teacher, student, key } = await createClassWithStudent(server);
  await teacher.createResource({ ...key, title: 'Week 1', content });
  return { student, key };
}

it('stores a list of 5,000 words', async () => {
  const { student, key } = await shareResource({ kind: 'wordList', words: createWords(5000) });

  expect((await student.getWordList(key)).words).toHaveLength(5000);
});

it('marks the vulgar words of a list', async () => {
  const words = [...createWords(1), { es: 'la mierda', meaning: 'excrement' }];

  const { student, key } = await shareResource({ kind: 'wordList', words });

  expect((await student.getWordList(key)).words).toMatchObject([{ isVulgar: false }, { isVulgar: true }]);
});

it('returns the bytes of a file', async () => {
  const { student, key } = await shareResource({ kind: 'file', fileName: 'notes.pdf', base64: btoa('%PDF') });

  expect(String(await student.getResourceFile(key))).toBe('%PDF');
});

it('reduces a file name to one path segment', async () => {
  const { student } = await shareResource({ kind: 'file', fileName: '../año 1.pdf', base64: '' });

  expect((await student.getMyClass()).schoolClass.resources[0].summary.fileName).toBe('__año 1.pdf');
});

it.each([
  ['5,001 words', { kind: 'wordList', words: createWords(5001) }, 'invalid_request'],
  ['a link that is not a web address', { kind: 'link', url: 'javascript:alert(1)' }, 'invalid_request'],
  [
    'a file over the limit',
    { kind: 'file', fileName: 'a', base64: Buffer.alloc(MAX_UPLOAD_BYTES + 1).toString('base64') },
    'payload_too_large',
  ],
])('refuses %s', async (_, content, code) => {
  await expect(shareResource(content)).rejects.toMatchObject({ code });
});
