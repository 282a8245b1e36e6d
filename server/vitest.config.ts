import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The linked domain package takes its peer dependencies from this package.
  resolve: { dedupe: ['uuid', 'zod'] },
  test: {
    // As in the production entry.
    setupFiles: ['zod/compile'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{src,dev,test}/**/*.test.ts'], exclude: ['test/faults/**'] } },
      {
        extends: true,
        test: { name: 'faults', include: ['test/faults/**/*.test.ts'], testTimeout: 180_000, fileParallelism: false },
      },
    ],
  },
});
