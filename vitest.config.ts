import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{core,server,dev}/{src,test}/**/*.test.ts',
      'bench/**/*.test.ts',
    ],
    maxWorkers: '100%',
    // Each test makes its own server, so files can share one import of the code.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
