import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from '@rootling/dev-server';
import { getFixturePath } from './support/fixtures';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // The microphone is denied until a test grants it, and then plays this file.
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${getFixturePath('benevolent.wav')}%noloop`,
      ],
    },
  },
});
