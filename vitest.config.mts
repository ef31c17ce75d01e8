import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,dev,packages,services}/*/test/**/*.test.ts'],
    reporters: 'dot',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
