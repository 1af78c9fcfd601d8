import { execFileSync } from 'node:child_process';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { STUDIO_DIRECTORY } from '../../src/http/studio';
import { findChromium } from '../findChromium';

/** Builds the studio and starts Chromium. Returns the function that opens a page, signed in when given a session. */
export function setUpStudio(server) {
  let browser;
  beforeAll(async () => {
    execFileSync('npm', ['run', 'build'], { cwd: STUDIO_DIRECTORY, env: { ...process.env, NODE_ENV: 'production' } });
    browser = await chromium.launch({ executablePath: findChromium() });
  });
  afterAll(() => browser?.close());

  return async function openStudio(route: string, session?, contextOptions = {}) {
    const localStorage = session ? [{ name: 'studio.session', value: JSON.stringify(session) }] : [];
    const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
    const page = await browser.newPage({ locale: 'en-IE', storageState, ...contextOptions });
    onTestFinished(() => page.close());
    await page.goto(`${server.url}/studio#${route}`);
    return page;
  };
}

export function clickButton(page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page, name: string, value: string) {
  return page.getByRole('textbox', { name }).fill(value);
}

export async function listAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
