import { onTestFinished } from 'vitest';
import type { Database } from '../platform/db/database';

/** Starts an agency's job that lasts until the function returned is called. */
export const holdLock = (database: Database, agencyId: string) =>
  new Promise<() => Promise<void>>(held => {
    const job: Promise<void> = database.write(
      () =>
        new Promise<void>(end =>
          held(() => {
            end();
            return job;
          }),
        ),
      agencyId,
    );
  }).then(release => {
    onTestFinished(release);
    return release;
  });
