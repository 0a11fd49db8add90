import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/e2e/support/chromium';
import { listScreenshotVariants, type ScreenshotVariant } from './test/e2e/support/screenshots';

export default defineConfig<{ variant: ScreenshotVariant }>({
  globalSetup: './test/e2e/support/globalSetup.ts',
  outputDir: 'test-results/artifacts',
  reporter: [['list'], ['json', { outputFile: 'test-results/e2e.json' }]],
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  // The Firestore emulator can break a listener's stream. The report marks a retried test as flaky.
  retries: 1,
  // The emulator starts a process for the first call of each function, which is slow on two cores.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 30_000, launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    ...listScreenshotVariants().map(variant => ({
      name: `screenshots-${variant.name}`,
      testDir: 'test/screenshots',
      use: { variant },
    })),
  ],
});
