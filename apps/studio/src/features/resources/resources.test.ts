import { describe, expect, it } from 'vitest';
import { clickButton, fillField, listAccessibilityViolations, setUpStudio } from '../../../test/browser';

const { openClass, openClassWithResults } = setUpStudio();

describe('list import', () => {
  async function uploadList(buffer: Buffer) {
    const schoolClass = await openClass('resources');
    await fillField(schoolClass.page, 'Title', 'Week 1');
    await schoolClass.page.getByLabel('Or upload').setInputFiles({ name: 'words.csv', mimeType: 'text/csv', buffer });
    return schoolClass;
  }

  const createCsv = (length) =>
    Buffer.from(Array.from({ length }, (_, index) => `año ${index};year ${index}`).join('\r\n'));

  it('shares a file of 5,000 rows', async () => {
    const { page, student } = await uploadList(createCsv(5000));

    await clickButton(page, 'Save 5,000 words');

    await page.getByText('5,000 words', { exact: true }).waitFor();
    expect((await student.getMyClass()).schoolClass.resources).toMatchObject([{ summary: { wordCount: 5000 } }]);
  });

  it.each([
    ['5,001 rows', createCsv(5001), 'a list holds 5,000'],
    ['Windows-1252', Buffer.from('niño,boy', 'latin1'), 'save it as .xlsx or “CSV UTF-8”'],
  ])('explains the refusal of %s', async (_, buffer, expected) => {
    const { page } = await uploadList(buffer);

    expect(await page.getByRole('alert').innerText()).toContain(expected);
  });

  it('previews the columns that the teacher chooses', async () => {
    const { page } = await uploadList(Buffer.from('Español,English,Português\nel perro,dog,cachorro'));

    await page.getByLabel('Meaning column').selectOption('Português');

    expect(await page.getByRole('row').last().innerText()).toMatch(/el perro\s+cachorro/);
  });

  it('names the row of an error in a pasted list', async () => {
    const { page } = await openClass('resources');

    await fillField(page, 'Paste your words', 'el perro\tdog\nel gato');

    expect(await page.getByText('Row 2').innerText()).toContain('“el gato”: it needs a word and a meaning');
  });
});

it('keeps the title and the pasted list after a reload', async () => {
  const { page } = await openClass('resources');
  await fillField(page, 'Title', 'Week 1');
  await fillField(page, 'Paste your words', 'el perro,dog\nel gato,cat');

  await page.reload();
  await clickButton(page, 'Save 2 words');

  expect(await page.getByRole('listitem').innerText()).toMatch(/Week 1\s+2 words/);
});

it('passes axe on Resources in the dark theme', async () => {
  const page = await openClassWithResults('resources', { colorScheme: 'dark' });

  expect(await listAccessibilityViolations(page, 'New resource')).toEqual([]);
});
