import { expect, it } from 'vitest';
import { createSchoolClass } from '../../../../server/test/fixtures';
import { clickButton, fillField, setUpStudio } from '../../../test/browser';

const { server, openStudio, openClass } = setUpStudio();

it('creates a class and projects its code', async () => {
  const { teacher } = await createSchoolClass(server);
  const page = await openStudio('/', teacher);
  await fillField(page, 'Class name', 'Sixth year');

  await clickButton(page, 'Create class');
  await page.getByRole('link', { name: 'Show code' }).click();

  const { code } = (await teacher.listClasses()).find(({ name }) => name === 'Sixth year');
  expect(await page.getByRole('link', { name: '#/join/' }).innerText()).toBe(`${server.url}/studio/#/join/${code}`);
});

it('returns to the class list after deleting a closed class', async () => {
  const { page } = await openClass('students');
  await clickButton(page, 'Close class: Fifth year');
  await clickButton(page, 'Close class');

  await clickButton(page, 'Delete class: Fifth year');
  await clickButton(page, 'Delete class');

  await page.getByRole('heading', { name: 'Your classes' }).waitFor();
  expect(await page.getByRole('listitem').count()).toBe(0);
});
