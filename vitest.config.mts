import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'core',
          include: ['core/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      './scripts/vitest.config.ts',
      './server/vitest.config.ts',
      './server/vitest.postgres.config.ts',
      './e2e/vitest.config.mts',
    ],
  },
});
