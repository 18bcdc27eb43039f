// Exports the production entry for both phone platforms and checks what the bundles contain.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const platforms = ['android', 'ios'] as const;
type Platform = (typeof platforms)[number];

const bytesPerMegabyte = 1_000_000;
const maxAndroidBytes = 7 * bytesPerMegabyte;
const forbiddenSourcePattern = /^\/?(dev|test|e2e|scripts|server)\/|^\/?src\/.*\.test\.tsx?$/;

function exportBundles(outputDirectory: string): void {
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1' },
    },
  );
}

function findViolations(outputDirectory: string, platform: Platform): string[] {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const byteCount = statSync(bundlePath).size;
  console.log(
    `${platform}: ${(byteCount / bytesPerMegabyte).toFixed(2)} MB, ${sources.length} modules`,
  );

  const violations = sources
    .filter((source) => forbiddenSourcePattern.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  // With another path format, forbiddenSourcePattern would match nothing and the check would pass.
  if (!sources.includes('/src/App.tsx')) {
    violations.push(`${platform} source map does not list /src/App.tsx`);
  }
  if (platform === 'android' && byteCount > maxAndroidBytes) {
    violations.push(`android bundle has ${byteCount} bytes, above the limit of ${maxAndroidBytes}`);
  }
  return violations;
}

function checkBundles(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'timio-bundles-'));
  try {
    exportBundles(outputDirectory);
    const violations = platforms.flatMap((platform) => findViolations(outputDirectory, platform));
    violations.forEach((violation) => console.error(violation));
    process.exitCode = violations.length > 0 ? 1 : 0;
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

checkBundles();
