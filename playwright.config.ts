import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/find-chromium';
import {
  API_PORT,
  API_URL,
  CONTROL_PORT,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';

export default defineConfig({
  testDir: 'e2e',
  // The tests share one server, whose database is emptied before each.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: 'node --import tsx test/e2e-server.ts',
      cwd: 'server',
      env: { PORT: API_PORT, CONTROL_PORT },
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      command: 'npm run export:preview && tsx dev/serve-preview.ts',
      env: {
        EXPO_PUBLIC_API_URL: API_URL,
        PREVIEW_PORT,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 900_000,
    },
  ],
});
