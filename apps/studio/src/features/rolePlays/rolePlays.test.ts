import { expect, it } from 'vitest';
import { clickButton, fillField, setUpStudio } from '../../../test/browser';

const { openClass } = setUpStudio();

it('shares a card with the class, and then its edit', async () => {
  const { page, student } = await openClass('rolePlays');
  const firstTurn = page.getByRole('group', { name: 'Turn 1' });
  await fillField(page, 'Title', 'Airprot');
  await fillField(firstTurn, 'The examiner says', 'Dígame.');
  await fillField(firstTurn, 'The card tells the student to', 'Say you lost your case.');
  await fillField(firstTurn, 'The student says', 'He perdido mi maleta.');
  await clickButton(page, 'Share card');

  await clickButton(page, 'Edit card: Airprot');
  await fillField(page, 'Title', 'Airport');
  await clickButton(page, 'Save changes');
  await page.getByRole('button', { name: 'Edit card: Airport' }).waitFor();

  expect((await student.getMyClass()).schoolClass.rolePlays).toMatchObject([
    { card: { title: 'Airport', turns: [{ answer: 'He perdido mi maleta.' }] } },
  ]);
});
