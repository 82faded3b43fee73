import { defineConfig } from 'vitest/config';

// Apart from `npm test`, as it needs restic, caddy and systemd-analyze on the PATH.
export default defineConfig({
  test: {
    include: ['server/test-deploy/*.test.ts'],
    maxWorkers: '100%',
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
