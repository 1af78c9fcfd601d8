// Exports the iOS and Android Hermes bundles, and fails when one holds a module from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const STAND_IN_PATTERN = /(^|\/)(dev|test)\/|\.test\.tsx?$/;

function checkBundle(platform: string, bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  if (!projectSources.some((source) => source.endsWith('src/main.tsx'))) {
    throw new Error(`The ${platform} source map does not list src/main.tsx`);
  }

  const standIns = projectSources.filter((source) => STAND_IN_PATTERN.test(source));
  if (standIns.length > 0) throw new Error(`The ${platform} bundle holds ${standIns.join(', ')}`);
  console.log(`${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB, no module from dev/ or test/`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'coach-bundles-'));
try {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...platformFlags, '--source-maps', '--output-dir', outputDirectory], {
    cwd: 'apps/mobile',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) checkBundle(platform, join(outputDirectory, fileMetadata[platform].bundle));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
