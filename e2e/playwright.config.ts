import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/findChromium';
import { APP_PORT, SERVER_PORT, TEST_ENVIRONMENT } from './environment';

export default defineConfig({
  outputDir: '../test-results',
  globalTeardown: './dropDatabase.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testIgnore: ['screenshots.spec.ts', 'timings.spec.ts'] },
    { name: 'timings', testMatch: 'timings.spec.ts', workers: 1 },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: 'npm run --silent dev --prefix ../server',
      url: `http://localhost:${SERVER_PORT}/health`,
      env: TEST_ENVIRONMENT,
    },
    {
      command: `expo export --platform web --output-dir dist ./dev && PORT=${APP_PORT} sirv dev/dist --single --quiet`,
      cwd: '..',
      url: `http://localhost:${APP_PORT}`,
      env: { ...TEST_ENVIRONMENT, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      timeout: 600_000,
    },
  ],
});
