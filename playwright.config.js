import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';
import { TIME_ZONE } from './e2e/support/data/localTime';

const isCi = Boolean(process.env.CI);

const serverOptions = {
  reuseExistingServer: !isCi,
  // The first Go build takes minutes.
  timeout: 900_000,
};

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  globalSetup: './e2e/support/buildBundle.js',
  // The tests share the server's clock.
  workers: 1,
  forbidOnly: isCi,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    {
      ...serverOptions,
      name: 'API',
      // CI sets -race in GOFLAGS for the Go tests. Here it would only slow the flows down.
      command: 'go -C server run -race=false ./dev',
      url: `${API_URL}/healthz`,
      env: { HTTP_ADDR: `127.0.0.1:${API_PORT}`, DATABASE_SCHEMA: `passfold_e2e_${API_PORT}` },
    },
    {
      ...serverOptions,
      name: 'Expo',
      command: `npx expo start dev --localhost --port ${APP_PORT}`,
      url: APP_URL,
      env: {
        EXPO_PUBLIC_DEV_API_PORT: String(API_PORT),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
});
