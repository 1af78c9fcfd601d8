import type { Endpoint, Session } from '@coach/contract';
import axe from 'axe-core';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { createClassWithStudent, QUESTIONS } from '../../server/test/classes';
import { setUpSharedServer } from '../../server/test/createTestServer';
import { findChromium } from '../../server/test/findChromium';
import { createStudent } from '../../server/test/fixtures';

/** Starts a server and Chromium for the tests of a file. */
export function setUpStudio() {
  const server = setUpSharedServer();
  let browser: Browser;
  beforeAll(async () => void (browser = await chromium.launch({ executablePath: findChromium() })));
  afterAll(() => browser?.close());

  async function openStudio(route: string, session?: Session, options?: BrowserContextOptions): Promise<Page> {
    const localStorage = session ? [{ name: 'studio.session', value: JSON.stringify(session) }] : [];
    const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
    const page = await browser.newPage({ locale: 'en-IE', storageState, ...options });
    onTestFinished(() => page.close());
    await page.goto(`${server.url}/studio#${route}`);
    return page;
  }

  /** Opens a new class with one student. */
  async function openClass(path: string, options?: BrowserContextOptions) {
    const schoolClass = await createClassWithStudent(server);
    return {
      ...schoolClass,
      page: await openStudio(`/classes/${schoolClass.classId}/${path}`, schoolClass.teacher, options),
    };
  }

  /** Opens a class with a game, and a quiz in which the student "=1+1" has one incorrect answer. Both have :id. */
  async function openClassWithResults(path: string, options?: BrowserContextOptions): Promise<Page> {
    const { teacher, code, key } = await createClassWithStudent(server);
    const student = await createStudent(server, code, '=1+1');
    const item = { ...key, title: 'Week 1', questions: QUESTIONS };
    await teacher.createQuiz({ ...item, dueDate: null });
    await teacher.createGame({ ...item, questionSeconds: 60, teamCount: 0 });
    await student.answerQuizQuestion({ ...key, questionIndex: 0, optionIndex: 0, localDate: '2027-03-01' });
    return openStudio(`/classes/${key.classId}/${path.replace(':id', key.id)}`, teacher, options);
  }

  return { server, openStudio, openClass, openClassWithResults };
}

export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, value: string): Promise<void> {
  return page.getByRole('textbox', { name }).fill(value);
}

/** The next request to endpoint reaches the server, and fails in the browser. */
export async function dropNextResponse(page: Page, { path }: Endpoint): Promise<void> {
  await page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

/** Runs axe once the page shows heading. */
export async function listAccessibilityViolations(page: Page, heading: string): Promise<string[]> {
  await page.getByRole('heading', { name: heading }).waitFor();
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}
