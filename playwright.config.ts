import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e/browser',
  globalSetup: './e2e/browser/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 480_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
