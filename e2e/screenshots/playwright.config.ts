import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { AppOptions } from '../support/fixtures';

const smallPhone = { width: 320, height: 568 };

// Every state runs in the first two projects. Filled screens run in the others as well.
export default defineConfig<AppOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '**/*.screenshots.ts',
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: '../..' },
  projects: [
    { name: 'el-light-320', use: { language: 'el', colorScheme: 'light', viewport: smallPhone } },
    { name: 'en-dark-390', use: { language: 'en', colorScheme: 'dark' } },
    { name: 'el-dark-390', grep: /@filled/, use: { language: 'el', colorScheme: 'dark' } },
    { name: 'el-light-390', grep: /@filled/, use: { language: 'el', colorScheme: 'light' } },
    { name: 'en-light-390', grep: /@filled/, use: { language: 'en', colorScheme: 'light' } },
  ],
});
