import { expect, it } from 'vitest';
import { createLearner, createSchoolClass } from '../../../../server/test/fixtures';
import { fillField, setUpStudio } from '../../../test/browser';

const { server, openStudio } = setUpStudio();

it('signs a teacher in by keyboard alone', async () => {
  const { teacher, code } = await createSchoolClass(server);
  const page = await openStudio('/');

  await page.getByLabel('Email address').waitFor();
  await page.keyboard.type(`${teacher.email}\n`);
  await page.getByLabel('6-digit code').waitFor();
  await page.keyboard.type(`${server.mailer.getLastCode(teacher.email)}\n`);

  expect(await page.getByRole('listitem').innerText()).toContain(code);
});

it("tells another account, in the browser's language, that it is not a teacher", async () => {
  const learner = await createLearner(server);

  const page = await openStudio('/', learner, { locale: 'pt-BR' });

  expect(await page.getByText(learner.email).innerText()).toContain('como professor');
});

it('stays on the code step after a reload', async () => {
  const page = await openStudio('/');
  await fillField(page, 'Email address', 'teacher@example.com');
  await page.keyboard.press('Enter');
  await page.getByLabel('6-digit code').waitFor();

  await page.reload();

  expect(await page.getByText('We sent a code').innerText()).toContain('teacher@example.com');
});
