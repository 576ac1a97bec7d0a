import { defineProject } from 'vitest/config';
import { postgresPrograms } from './testing/postgresServer.ts';
import { timeouts } from './vitest.config.ts';

if (!postgresPrograms) {
  const missing =
    'PostgreSQL is not installed (Debian: apt install postgresql)';
  if (process.env.CI === 'true') {
    throw new Error(`${missing}, and CI must run the server's tests on it.`);
  }
  console.warn(`SKIPPED: the server's tests on PostgreSQL. ${missing}.`);
}

/** The whole server suite again, on PostgreSQL. */
export default defineProject({
  test: {
    ...timeouts,
    name: 'server-postgres',
    ...(postgresPrograms
      ? {
          exclude: ['**/*.sqlite.test.ts'],
          globalSetup: './testing/postgresGlobalSetup.ts',
          setupFiles: './testing/postgresSetup.ts',
        }
      : { include: [] }),
  },
});
