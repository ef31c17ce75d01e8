import { defineConfig } from '@playwright/test';
import { findChromium } from '@rootling/dev-server';
import { getFixturePath } from './support/fixtures';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Each test loads the app anew, and compressing it every time would only cost CPU.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Otherwise Chromium starts a renderer for its address bar in every context.
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,PreloadTopChromeWebUI',
        '--disable-gpu',
        // The microphone is denied until a test grants it, and then plays this file.

        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${getFixturePath('benevolent.wav')}%noloop`,
      ],
    },
  },
});
