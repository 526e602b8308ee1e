import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './scripts/chromium';

const PORT = 8123;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `expo export --clear --platform web --output-dir dist dev && expo serve dev/dist --port ${PORT}`,
    port: PORT,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
    env: { QUOTE_API_URL: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
