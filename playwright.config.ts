import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import type { AppOptions } from './e2e/support/fixtures';

const previewPort = 8091;
const previewDirectory = `${__dirname}/dist/preview`;

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  try {
    return execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
}

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  outputDir: process.env.TEST_OUTPUT_DIRECTORY,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // PREVIEW_URL points at a running `npm run dev`, which saves the export.
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Athens',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: [
          `expo export --platform web --output-dir "${previewDirectory}" dev`,
          `sirv "${previewDirectory}" --single --quiet --port ${previewPort}`,
        ].join(' && '),
        env: { EXPO_OFFLINE: '1' },
        port: previewPort,
        timeout: 600_000,
      },
});
