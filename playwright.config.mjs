import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium.mjs';

const PORT = Number(process.env.E2E_PORT ?? 4318);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  timeout: 90_000,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  projects: [
    { name: 'checks', testMatch: '*.spec.ts' },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 30 * 60_000, use: { screenshot: 'off' } },
    { name: 'screenshots', testMatch: '*.shots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `sirv dist --host 127.0.0.1 --port ${PORT} --maxage 3600 --quiet`,
    port: PORT,
  },
});
