import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { AgencyChange } from '@guard/core/schemas/agency';
import type { BrowserContext, Request } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { createRunningClock } from '../../server/demo/runningClock';
import type { TestMember } from '../../server/testing/testAgency';
import {
  startTestServer,
  TEST_START,
  type TestServerOptions,
} from '../../server/testing/testServer';
import { launchBrowser, openDevice, type Look } from './browser';
import { PASSWORD, signIn } from './signIn';

export interface SiteOptions extends TestServerOptions {
  /** Runs before the server listens. */
  prepare?: (
    server: Awaited<ReturnType<typeof startTestServer>>,
  ) => Promise<void>;
}

export interface OpenOptions extends Look {
  /** Signed in through the Sign-in screen. */
  as?: Pick<TestMember, 'id' | 'member'>;
  /** After /app/. */
  path?: string;
}

/**
 * The real server with the built app, and Chromium. Time runs at its usual
 * pace from `now`, on the server and in every page, and `pass` skips ahead.
 */
export async function startSite({ prepare, ...options }: SiteOptions = {}) {
  const server = await startTestServer({
    appDir: fileURLToPath(new URL('../../dist/app', import.meta.url)),
    demo: true,
    clock: createRunningClock(options.now ?? TEST_START),
    ...options,
  });
  await prepare?.(server);
  const url = await server.listen();
  server.app.startTimer();

  const browser = await launchBrowser();
  const devices: BrowserContext[] = [];
  const inFlight = new Set<Request>();
  const pageErrors: string[] = [];

  async function open({ as, path = '', ...look }: OpenOptions = {}) {
    const device = await openDevice(browser, look);
    await device.clock.install({ time: server.clock.now() });
    devices.push(device);
    device.on('request', request => inFlight.add(request));
    device.on('requestfinished', request => inFlight.delete(request));
    device.on('requestfailed', request => inFlight.delete(request));
    device.on('weberror', error =>
      pageErrors.push(String(error.error().stack)),
    );
    device.on('close', () => devices.splice(devices.indexOf(device), 1));
    const page = await device.newPage();
    if (as) {
      await server.setPassword(as.id, PASSWORD);
      await page.goto(`${url}/app/`);
      await signIn(page, as.member.email);
    }
    if (path || !as) {
      await page.goto(`${url}/app/${path}`);
    }
    return page;
  }

  /** Gives the pages time to send what they have, and to read the replies. */
  async function waitForIdle() {
    for (let quiet = 0, waited = 0; quiet < 3 && waited < 150; waited++) {
      await sleep(15);
      quiet = inFlight.size === 0 ? quiet + 1 : 0;
    }
    inFlight.clear();
  }

  /** Skips ahead in steps. Each page's due timers fire once per step. */
  async function pass(milliseconds: number, step = 15_000) {
    for (let left = milliseconds; left > 0; left -= step) {
      await waitForIdle();
      const skipped = Math.min(step, left);
      server.clock.set(server.clock.now() + skipped);
      await Promise.all(devices.map(({ clock }) => clock.fastForward(skipped)));
    }
    await waitForIdle();
    await server.app.runDue();
  }

  async function close() {
    await browser.close();
    await server.close();
  }

  return { server, url, open, pass, waitForIdle, close, pageErrors };
}
export type Site = Awaited<ReturnType<typeof startSite>>;

/** A site that closes when the test ends, and fails it if any page threw. */
export async function siteForTest(options?: SiteOptions) {
  const site = await startSite(options);
  onTestFinished(async () => {
    await site.close();
    expect(site.pageErrors).toEqual([]);
  });
  return site;
}

/** The same, with an agency that has its staff, one guard and one post. */
export async function agencySiteForTest(
  options?: SiteOptions,
  settings?: AgencyChange,
) {
  const site = await siteForTest(options);
  const agency = await site.server.createAgency(settings);
  const { admin, commander, hr } = agency;
  const guard = await agency.addGuard();
  const post = await agency.addPost();
  return {
    site,
    server: site.server,
    agency,
    admin,
    commander,
    hr,
    guard,
    post,
  };
}
