const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/find-chromium');

const STATIC_SERVER_PORT = 4719;
const staticServerUrl = `http://127.0.0.1:${STATIC_SERVER_PORT}`;
// The address of a running `npm run dev`. Without it, the tests export and serve the preview.
const devServerUrl = process.env.E2E_BASE_URL;

const staticServer = {
  command: `npm run export:preview && npx http-server build/web -a 127.0.0.1 -p ${STATIC_SERVER_PORT} --silent`,
  url: staticServerUrl,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEMO: '' },
  timeout: 600_000,
};

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: 'build/e2e-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: devServerUrl ? 1 : '50%',
  webServer: devServerUrl ? undefined : staticServer,
  use: {
    baseURL: devServerUrl ?? staticServerUrl,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // A click on a sheet that is still sliding can miss its row.
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
});
