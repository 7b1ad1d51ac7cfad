const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/browser/findChromium');

const PORT = 8079;
// Set PREVIEW_URL to test a running `npm run dev` instead of a production build.
const { PREVIEW_URL } = process.env;

module.exports = defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/browser-results',
  fullyParallel: true,
  // The extra worker uses the time that tests spend waiting on the app's timers.
  workers: availableParallelism() + 1,
  reporter: 'dot',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/dist --port ${PORT} --maxage 3600 --quiet`,
        port: PORT,
        timeout: 600000,
      },
});
