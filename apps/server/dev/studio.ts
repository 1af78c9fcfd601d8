import { mkdir } from 'node:fs/promises';
import { build } from 'vite';
import type { Dependencies } from '../src/dependencies';
import { STUDIO_DIRECTORY } from '../src/http/studio';
import { DEMO_TEACHER_EMAIL, seedDemoClass } from './seedClass';

/** Rebuilds the studio whenever its source changes. */
async function watchStudio(): Promise<void> {
  // A watch build returns before it writes, and the server expects its static root to exist.
  await mkdir(`${STUDIO_DIRECTORY}dist`, { recursive: true });
  const { NODE_ENV } = process.env;
  await build({ root: STUDIO_DIRECTORY, logLevel: 'error', build: { watch: {} } });
  // Vite sets NODE_ENV to production when it is unset, and the Expo processes would inherit that.
  if (NODE_ENV === undefined) delete process.env.NODE_ENV;
}

export async function prepareStudio(dependencies: Dependencies, port: number): Promise<void> {
  await watchStudio();
  const demoClass = await seedDemoClass(dependencies);
  console.log(`\n  Studio   open http://localhost:${port}/studio/ and sign in as ${DEMO_TEACHER_EMAIL}`);
  if (demoClass) console.log(`  Class    join "${demoClass.name}" in the app with the code ${demoClass.code}`);
}
