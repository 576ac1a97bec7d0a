import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'scripts',
    exclude: ['replay/phone/**', '**/node_modules/**'],
    testTimeout: 60_000,
  },
});
