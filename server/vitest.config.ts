import { defineProject } from 'vitest/config';

export const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineProject({
  test: { ...timeouts, name: 'server', exclude: ['**/*.postgres.test.ts'] },
});
