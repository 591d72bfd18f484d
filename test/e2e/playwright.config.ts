import {defineConfig} from '@playwright/test';
import {findChromium} from '../../dev/browser';

const BASE_URL = 'http://127.0.0.1:5173';

export default defineConfig({
  outputDir: '../../build/e2e',
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 30_000},
  workers: 1,
  use: {
    baseURL: BASE_URL,
    viewport: {width: 390, height: 844},
    isMobile: true,
    hasTouch: true,
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    command: 'npm run dev',
    cwd: '../..',
    url: BASE_URL,
    timeout: 300_000,
  },
});
