import { endpoints } from '@coach/contract';
import { expect, it } from 'vitest';
import { clickButton, dropNextResponse, fillField, setUpStudio } from '../../../test/browser';

const { openClass } = setUpStudio();

it.each([
  ['replaces the post, also after a reload', (page) => page.reload(), ['Martes']],
  ['adds a separate post on request', (page) => clickButton(page, 'Make it a separate one'), ['Martes', 'Lunes']],
])('an edit after a lost response %s', async (_, runAction, expectedBodies) => {
  const { page, student } = await openClass('board');
  await dropNextResponse(page, endpoints.createPost);
  await fillField(page, 'Message', 'Lunes');
  await clickButton(page, 'Post');
  await page.getByText('may already have been saved').waitFor();

  await fillField(page, 'Message', 'Martes');
  await runAction(page);
  await clickButton(page, 'Post');

  await page.getByRole('listitem').getByText('Martes').waitFor();
  expect((await student.getMyClass()).schoolClass.posts.map(({ body }) => body)).toEqual(expectedBodies);
});
