import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,dev,packages,services}/*/test/**/*.test.ts'],
    // Most tests wait on PostgreSQL or sockets, so a two-core machine still gains from a second worker.
    maxWorkers: Math.min(4, availableParallelism()),
    reporters: 'dot',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
