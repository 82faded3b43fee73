import { defineConfig } from 'vitest/config';

// Apart from `npm test`, as it needs redis-server on the PATH.
export default defineConfig({
  test: {
    include: ['server/test-redis/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
