import { utils, write } from '@e965/xlsx';
import { expect, it } from 'vitest';
import { parseWordList } from './parseWordList';
import { readListFile } from './readListFile';

function createWorkbook(...sheets) {
  const workbook = utils.book_new();
  sheets.forEach((rows) => utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows)));
  return new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx', compression: true }));
}

it('reads every sheet of a workbook', () => {
  const headings = ['English', 'Español'];
  const bytes = createWorkbook([headings, ['boy,\n"kid"', 'el niño']], [headings, [10, 'diez']]);

  expect(parseWordList(readListFile(bytes)).words).toEqual([
    { es: 'el niño', meaning: 'boy, "kid"' },
    { es: 'diez', meaning: '10' },
  ]);
});

it.each([
  ['notUtf8', Buffer.from('niño,boy', 'latin1')],
  ['notSpreadsheet', createWorkbook([['el pan', 'bread']]).slice(0, 200)],
])('throws %s', (code, bytes) => {
  expect(() => readListFile(bytes)).toThrow(expect.objectContaining({ code }));
});
