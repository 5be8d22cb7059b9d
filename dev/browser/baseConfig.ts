import { defineConfig } from '@playwright/test';
import { config as loadEnvironment } from 'dotenv';

import { findChromium } from '../tooling';

loadEnvironment({ quiet: true });

export const VIEWPORTS = {
  tablet: { width: 1280, height: 800 },
  portrait: { width: 800, height: 1280 },
  phone: { width: 390, height: 844 },
};

/** The settings that the browser flows and the screenshot scenes share. */
export const baseConfig = defineConfig({
  globalSetup: require.resolve('./globalSetup'),
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 20_000,
    navigationTimeout: 120_000,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The font flags draw text without hinting or colour fringes, as a device does.
      args: ['--disable-gpu', '--disable-quic', '--disable-lcd-text', '--font-render-hinting=none'],
    },
  },
});
