import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'browser',
    globalSetup: './support/buildApp.ts',
    testTimeout: 240_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
