import { expect, it } from 'vitest';
import { createEvent } from '../../../../../packages/domain/test/events';
import { clickButton, fillField, listAccessibilityViolations, setUpStudio } from '../../../test/browser';

const { openClass, openClassWithResults } = setUpStudio();

it('removes a student who has left and still counts against the member limit', async () => {
  const { page, student, classId } = await openClass('students');
  await student.leaveClass({ classId });

  await page.getByRole('listitem').getByRole('button', { name: 'Remove: Student 1' }).click();
  await clickButton(page, 'Remove');

  await page.getByText('Left, and still holding a place').waitFor({ state: 'detached' });
  expect(await student.getEntitlements()).toMatchObject({ plan: 'free' });
});

it('passes axe on Mistakes in the dark theme', async () => {
  const page = await openClassWithResults('mistakes', { colorScheme: 'dark' });

  expect(await listAccessibilityViolations(page, 'What to teach next')).toEqual([]);
});

it('passes axe on Students in the light theme', async () => {
  const page = await openClassWithResults('students', { colorScheme: 'light' });

  expect(await listAccessibilityViolations(page, '2 students')).toEqual([]);
});

it('renames a student', async () => {
  const { page } = await openClass('students');

  await clickButton(page, 'Rename: Student 1');
  await fillField(page, 'Name in class', 'Ben K');
  await clickButton(page, 'Rename');

  expect(await page.getByRole('rowheader', { name: 'Ben' }).innerText()).toBe('Ben K');
});

it("shows a student's written answer in the readiness grid", async () => {
  const { page, student } = await openClass('board');
  await student.sync({
    cursor: 0,
    events: [createEvent('2027-03-01', { type: 'cardAdded', cardId: 'answer:exam-family-01' })],
  });

  await page.getByRole('link', { name: 'Oral readiness' }).click();

  expect(await page.getByTitle('1 written, 0 learned, 0 spoken').innerText()).toBe('8');
});
