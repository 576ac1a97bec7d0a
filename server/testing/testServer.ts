import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { AgencyChange } from '@guard/core/schemas/agency';
import { buildApp, type AppOptions } from '../app';
import { hashPassword } from '../features/auth/passwords';
import {
  createManualClock,
  type ManualClock,
} from '../platform/scheduling/clock';
import { createPhotoStore } from '../platform/storage/photoStore';
import { createSetUpLink } from '../records/links';
import { createTestAgency } from './testAgency';
import { createTestClient } from './testClient';
import { openTestDatabase } from './testDatabase';

/** A Monday morning in Manila, in a week with no holiday. */
export const TEST_START = Date.parse('2027-01-18T06:00:00+08:00');

/** An instant from Manila's wall clock: `manila('2027-01-18 06:00')`. */
export const manila = (wallClock: string) =>
  Date.parse(`${wallClock.replace(' ', 'T')}+08:00`);

export interface TestServerOptions extends Partial<AppOptions> {
  /** Where the clock starts. */
  now?: number;
  /** To share with a second server. */
  clock?: ManualClock;
}

/** The real server on an empty database, with a clock that moves when told. */
export async function startTestServer(options: TestServerOptions = {}) {
  const clock = options.clock ?? createManualClock(options.now ?? TEST_START);
  const database = options.database ?? (await openTestDatabase());
  const photosDir = await mkdtemp(join(tmpdir(), 'guard-photos-'));
  const app = await buildApp({
    photos: createPhotoStore(photosDir),
    fontsDir: fileURLToPath(new URL('../../src/assets/fonts', import.meta.url)),
    facesDir: fileURLToPath(new URL('../../dist/faces', import.meta.url)),
    rateLimitPerMin: Infinity,
    log: { write: line => console.error(line) },
    ...options,
    clock,
    database,
  });

  async function advanceTo(instant: number) {
    clock.set(instant);
    await app.runDue();
  }

  return {
    app,
    database,
    clock,
    /** Moves the clock, then does what has come due. */
    advanceTo,
    advance: (milliseconds: number) => advanceTo(clock.now() + milliseconds),
    createAgency: (settings?: AgencyChange) => createTestAgency(app, settings),
    /** A client with this very token, or with none. */
    client: (accessToken?: string) =>
      createTestClient(app.http, () => accessToken),
    setUpLink: (origin = 'http://localhost') =>
      database.write(tx => createSetUpLink(tx, origin, clock.now())),
    /** Lets a member sign in with a password, and keeps their sessions. */
    async setPassword(memberId: string, password: string) {
      const passwordHash = await hashPassword(password);
      await database.write(tx =>
        tx
          .updateTable('members')
          .set({ passwordHash })
          .where('id', '=', memberId)
          .execute(),
      );
    },
    /** Listens on a free loopback port, and returns the address. */
    listen: () => app.http.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      app.http.server.closeAllConnections();
      await app.http.close();
      await database.close();
      await rm(photosDir, { recursive: true, force: true });
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
