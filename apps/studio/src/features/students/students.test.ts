import { expect, it } from 'vitest';
import { clickButton, listAccessibilityViolations, setUpStudio } from '../../../test/browser';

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
