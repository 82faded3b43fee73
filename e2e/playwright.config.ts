import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';
import { RUN_DIR } from './support/runDir';

export default defineConfig({
  testDir: '.',
  testMatch: '**/*.spec.ts',
  outputDir: join(RUN_DIR, 'results'),
  globalSetup: './support/buildPreview.ts',
  fullyParallel: true,
  // One more than two cores, since stories spend much of their time waiting.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: { launchOptions, screenshot: 'only-on-failure' },
});
