import { defineProject } from 'vitest/config';

export const timeouts = { testTimeout: 180_000, hookTimeout: 180_000 };

export default defineProject({
  test: { ...timeouts, name: 'server', exclude: ['**/*.postgres.test.ts'] },
});
