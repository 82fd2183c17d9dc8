const {defineConfig} = require('@playwright/test');
const {browserOptions} = require('./e2e/support/browserOptions');

const PORT = process.env.PREVIEW_PORT ?? 8090;

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 180000,
  expect: {timeout: 20000},
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  projects: [
    {name: 'e2e', testMatch: '*.spec.js'},
    {name: 'screenshots', testMatch: 'screenshots.js'},
  ],
  use: {
    actionTimeout: 30000,
    baseURL: `http://localhost:${PORT}`,
    launchOptions: browserOptions,
    permissions: ['microphone'],
    viewport: {width: 390, height: 844},
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}`,
    reuseExistingServer: !process.env.CI,
    timeout: 180000,
  },
});
