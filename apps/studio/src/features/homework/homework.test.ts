import { expect, it } from 'vitest';
import { answerExamQuestion } from '../../../../server/test/examAnswers';
import { clickButton, fillField, listAccessibilityViolations, setUpStudio } from '../../../test/browser';

const { server, openClass } = setUpStudio();

/** Opens the reports of homework that was due before the server's date. */
async function openReports() {
  const schoolClass = await openClass('homework');
  await schoolClass.teacher.createHomework({ ...schoolClass.key, topicId: 'exam-family', dueDate: '2027-02-26' });
  await schoolClass.page.getByRole('link', { name: 'Family' }).click();
  await schoolClass.page.getByText('Not started').click();
  return schoolClass;
}

it('shows late work on the open page as it is handed in', async () => {
  const { page, student, key } = await openReports();

  await answerExamQuestion(server, student, 'exam-family-01', key.id);

  expect(await page.locator('summary', { hasText: 'Handed in' }).innerText()).toContain('Handed in late');
});

it('sends a comment that was typed before a reload', async () => {
  const { page, student } = await openReports();
  await fillField(page, 'Comment for Student 1', 'Add a reason.');
  await page.reload();
  await page.getByText('Not started').click();

  await clickButton(page, 'Send comment');
  await page.getByRole('status').getByText('Comment sent').waitFor();

  expect((await student.getMyClass()).schoolClass.homework).toMatchObject([{ comment: 'Add a reason.' }]);
});

it('sets a unit of the course', async () => {
  const { page, teacher, student } = await openClass('homework');
  const [, unit] = (await teacher.getCourseCatalog()).units;

  await page.getByRole('combobox', { name: 'Kind of homework' }).selectOption('Unit of the course');
  await page.getByRole('combobox', { name: 'Unit', exact: true }).selectOption(unit.id);
  await clickButton(page, 'Set homework');
  await page.getByRole('link', { name: unit.title.en }).waitFor();

  expect((await student.getMyClass()).schoolClass.homework).toMatchObject([{ unitId: unit.id }]);
});

it('passes axe on the reports', async () => {
  const { page } = await openReports();

  expect(await listAccessibilityViolations(page, 'Family')).toEqual([]);
});
