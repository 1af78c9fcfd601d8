import { execFileSync } from 'node:child_process';
import type { TestProject } from 'vitest/node';

/** Builds the studio once, for a run that includes one of its tests. */
export default function buildStudio({ vitest }: TestProject): void {
  if (!vitest.state.getPaths().some((path) => path.includes('/apps/studio/'))) return;
  execFileSync('npm', ['run', 'build:studio'], { env: { ...process.env, NODE_ENV: 'production' } });
}
