import { createClockRecovery } from './derived/clockRecovery';
import { createFaceComparer } from './derived/faces/comparer';
import {
  hasOutdatedJudgings,
  queueRejudging,
  rejudgeAhead,
} from './derived/judging/rejudge';
import { createJudgingTimer } from './derived/judging/timer';
import { priceAhead } from './derived/pricing/priceAhead';
import { FEATURES } from './features';
import { createAct } from './features/act';
import type { Api } from './features/api';
import { createCallerLookup } from './features/auth/callers';
import { registerAuthRoutes } from './features/auth/routes';
import { createSessions } from './features/auth/sessions';
import { createTokens } from './features/auth/tokens';
import { registerHealthRoutes } from './features/health/routes';
import { resumeImports } from './features/members/import/queuedSteps';
import type { Database } from './platform/db/database';
import { serveBrowserApp } from './platform/http/browserApp';
import { createHttp, type HttpOptions } from './platform/http/createHttp';
import { createRouter } from './platform/http/route';
import { loggable } from './platform/http/sendError';
import { watchClock } from './platform/scheduling/clock';
import { createTicker } from './platform/scheduling/ticker';
import type { PhotoStore } from './platform/storage/photoStore';
import { createKeyPurge } from './records/idempotencyKeys';
import { createPhotoSweep } from './records/keptPhotos';
import { claimPurpose } from './records/purpose';

export const DEFAULT_RATE_LIMIT_PER_MIN = 600;

/** Keeps what time alone brings visible well within two seconds. */
const TICK_MS = 500;

export interface AppOptions extends HttpOptions {
  database: Database;
  photos: PhotoStore;
  fontsDir: string;
  /** The built thread that reads faces, with its models. */
  facesDir: string;
  /** The built browser app. Without it only the API is served. */
  appDir?: string;
  /** Shows Google's map in the browser app. */
  mapsKey?: string;
  /** The address in invite links; by default, the one the request came to. */
  publicUrl?: string;
  /** Turns on the simulated phone. A database is for demos or for real use, for good. */
  demo?: boolean;
  rateLimitPerMin?: number;
}

/** The whole server, not yet listening. Routes can be added until it is. */
export async function buildApp(options: AppOptions) {
  const { database, photos, publicUrl, demo = false } = options;
  const clock = watchClock(options.clock);
  await claimPurpose(database, demo ? 'demo' : 'real');
  if (await hasOutdatedJudgings(database.read)) {
    await database.write(queueRejudging);
  }

  const http = await createHttp(options);
  const tokens = await createTokens(http, database, clock);
  const sessions = createSessions(tokens, clock);
  const { route, calls } = createRouter(
    http,
    createCallerLookup(
      { database, clock, tokens },
      options.rateLimitPerMin ?? DEFAULT_RATE_LIMIT_PER_MIN,
    ),
  );
  const ticker = createTicker();
  ticker.add(createClockRecovery(database, clock));
  ticker.add(createJudgingTimer(database, clock));
  ticker.add(() => rejudgeAhead(database, clock));
  ticker.add(() => priceAhead(database));
  ticker.add(() => resumeImports(database));
  ticker.add(createPhotoSweep({ database, photos }, clock));
  ticker.add(createKeyPurge(database));
  http.addHook('onClose', ticker.stop);
  const closing = new AbortController();
  http.addHook('preClose', async () => closing.abort());
  const faces = createFaceComparer({ ...options, clock });
  http.addHook('onClose', faces.stop);

  const api: Api = {
    route,
    act: createAct(route, database, clock),
    database,
    clock,
    closing: closing.signal,
    photos,
    fontsDir: options.fontsDir,
    originOf: request => publicUrl ?? `${request.protocol}://${request.host}`,
  };
  const noteFailure = registerHealthRoutes(api, demo);
  http.addHook('onError', async (_request, _reply, error) =>
    noteFailure(error),
  );
  registerAuthRoutes(api, sessions);
  FEATURES.forEach(register => register(api));
  if (options.appDir) {
    await serveBrowserApp(http, options.appDir, options.mapsKey);
  }

  return {
    http,
    api,
    /** Every declared call that is served. */
    calls,
    /** Does now whatever the clock's time has made due. */
    runDue: ticker.runDue,
    /** Compares the selfies that are waiting. */
    compareFaces: faces.runDue,
    /** Keeps doing both until `http` is closed. */
    startTimer() {
      for (const timed of [ticker, faces]) {
        timed.start(TICK_MS, error => {
          noteFailure(error);
          http.log.error({ error: loggable(error) }, 'Timed work failed');
        });
      }
    },
    /** Signs a member in without a password, for the demo and for tests. */
    openSession: (memberId: string) =>
      database.write(tx => sessions.open(tx, memberId)),
    /** A fresh access token for a session, whatever the clock now says. */
    accessTokenFor: sessions.accessTokenFor,
  };
}
export type App = Awaited<ReturnType<typeof buildApp>>;
