import type { AgencyChange } from '@guard/core/schemas/agency';
import { SECOND } from '@guard/core/time/units';
import type * as TestServerModule from '../../server/testing/testServer';
import { afterThisTest } from './cleanUp';
import { appSurroundings, resetSurroundings } from './native/appSurroundings';
import { fakePhone } from './native/fakePhone';
import type { openDump } from './released/openDump';

declare const outsideJest: {
  loadTestServer: () => typeof TestServerModule;
  openDump: typeof openDump;
  /** Resolves once Node has had a turn at real input and output. */
  nextTurn: () => Promise<void>;
};

interface Options {
  /** The true time at the start. */
  now?: number;
  /** A file of SQL that the server's database starts from. */
  databaseDump?: string;
}

/** A reply can lead to another request, so the line must stay quiet this many turns. */
const QUIET_TURNS = 3;

/**
 * The real server, with no agency, and a new phone that points at it. Timers
 * are fake. `Date.now()` is the phone's clock, so `jest.setSystemTime` makes it
 * wrong without moving the server's. `require` the app's modules afterwards.
 */
export async function startBareWorld({ now, databaseDump }: Options = {}) {
  const { startTestServer, TEST_START } = outsideJest.loadTestServer();
  const start = now ?? TEST_START;
  jest.useFakeTimers({ now: start, doNotFake: ['nextTick', 'queueMicrotask'] });
  let origin = start - performance.now();
  const clock = {
    now: () => Math.round(origin + performance.now()),
    set(instant: number) {
      origin = instant - performance.now();
    },
  };

  const dump = databaseDump ? await outsideJest.openDump(databaseDump) : null;
  const server = await startTestServer({ clock, database: dump?.database });
  const url = await server.listen();

  /** Waits for every request under way, moving time by `stepMs` a turn. */
  async function waitForIdle(stepMs = 0) {
    for (let quiet = 0; quiet < QUIET_TURNS; quiet++) {
      while (fakePhone.inFlight > 0) {
        quiet = 0;
        await outsideJest.nextTurn();
      }
      await outsideJest.nextTurn();
      if (fakePhone.inFlight === 0) {
        jest.advanceTimersByTime(stepMs);
      }
    }
  }

  /** Lets time run for both the phone and the server. */
  async function pass(milliseconds: number, stepMs = 5 * SECOND) {
    for (let left = milliseconds; left > 0; left -= stepMs) {
      jest.advanceTimersByTime(Math.min(left, stepMs));
      await waitForIdle();
      await server.app.runDue();
    }
  }

  /** Ends the app's process and keeps what is stored. The next `require` starts afresh. */
  function killApp() {
    fakePhone.kill();
    // Clearing the timers also rewinds every clock.
    const [phoneTime, trueTime] = [Date.now(), clock.now()];
    fakePhone.uptimeOffset += performance.now();
    jest.clearAllTimers();
    jest.setSystemTime(phoneTime);
    clock.set(trueTime);
    fakePhone.uptimeOffset -= performance.now();
    jest.resetModules();
  }

  /** Time passes while the processor, and so every timer, stands still. */
  function sleep(milliseconds: number) {
    jest.setSystemTime(Date.now() + milliseconds);
    clock.set(clock.now() + milliseconds);
    fakePhone.uptimeOffset += milliseconds;
  }

  /** The phone is off for this long, and starts again with the app closed. */
  function reboot(offForMs: number) {
    killApp();
    sleep(offForMs);
    fakePhone.displayed.clear();
    fakePhone.uptimeOffset = -performance.now();
  }

  killApp();
  fakePhone.reset();
  resetSurroundings();
  appSurroundings.settings.SERVER_URL = url;
  afterThisTest(async () => {
    killApp();
    await waitForIdle();
    await server.close();
    await dump?.remove();
    jest.useRealTimers();
  });

  return {
    server,
    url,
    now: clock.now,
    waitForIdle,
    pass,
    sleep,
    killApp,
    reboot,
  };
}
export type BareWorld = Awaited<ReturnType<typeof startBareWorld>>;

/** The same, with one agency. */
export async function startWorld(
  options: Options & { settings?: AgencyChange } = {},
) {
  const world = await startBareWorld(options);
  return {
    ...world,
    agency: await world.server.createAgency(options.settings),
  };
}
export type World = Awaited<ReturnType<typeof startWorld>>;
