import { endpoints } from '@coach/contract';
import { expect, it } from 'vitest';
import { createStudent } from '../../../server/test/fixtures';
import { setUpStudio } from '../../test/browser';

const { server, openStudio, openClass } = setUpStudio();

it('is served with a content security policy', async () => {
  const response = await fetch(`${server.url}/studio/`);

  expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
});

it.each([
  ['/join/ABC234', 'ABC234'],
  ['/unknown/route', 'Sign in to teach'],
])('routes %s to a page that shows "%s"', async (route, text) => {
  const page = await openStudio(route);

  expect(await page.getByText(text).innerText()).toBe(text);
});

it('offers the class list after a page throws', async () => {
  const { page, teacher, key } = await openClass('board');
  await page.evaluate('Date.prototype.toLocaleString = undefined');
  await teacher.createPost({ ...key, body: 'Hola' });
  await page.getByText("This page couldn't be shown").waitFor();

  await page.getByRole('link', { name: 'All classes' }).click();

  expect(await page.getByRole('listitem').innerText()).toContain('Fifth year');
});

it("does not fetch the students' progress again after a post", async () => {
  const { page, teacher, key, code } = await openClass('students');
  await page.getByText('1 student').waitFor();
  await createStudent(server, code, 'Student 2');
  await page.getByText('2 students').waitFor();
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));

  await Promise.all([page.waitForResponse(/classes\/class/), teacher.createPost({ ...key, body: 'Hola' })]);

  expect(paths).not.toContain(endpoints.getClassProgress.path);
});
