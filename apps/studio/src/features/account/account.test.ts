import { expect, it } from 'vitest';
import { createLearner } from '../../../../server/test/fixtures';
import { clickButton, fillField, setUpStudio } from '../../../test/browser';

const { server, openStudio } = setUpStudio();

it('deletes an account at /delete-account with a sign-in code', async () => {
  const { email } = await createLearner(server);
  const page = await openStudio('/');
  await page.goto(`${server.url}/delete-account`);
  await fillField(page, 'Email address', email);
  await page.keyboard.press('Enter');
  await page.getByLabel('6-digit code').waitFor();

  await fillField(page, '6-digit code', server.mailer.getLastCode(email));
  await clickButton(page, 'Delete my account');

  await page.getByText('Your account has been deleted.').waitFor();
  expect(await server.database.selectFrom('users').selectAll().execute()).toEqual([]);
});
