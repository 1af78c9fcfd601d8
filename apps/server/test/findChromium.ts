import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell has no browser window to build, so it opens a page in a third of the time.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const paths = process.env.PATH.split(delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? paths.find(existsSync);
  if (!path) throw new Error(`PATH has none of ${CHROMIUM_NAMES.join(', ')}, and CHROMIUM_PATH is not set`);
  return path;
}
