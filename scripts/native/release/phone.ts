import assert from 'node:assert/strict';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Script } from 'node:vm';
import { SECOND } from '@guard/core/time/units';
import { name as appName } from '../../../app.json';
import type { TestServer } from '../../../server/testing/testServer';
import type { Fabric } from './standIns/fabric';
import { deliverFix } from './standIns/geolocation';
import { tellDelivered } from './standIns/notifee';
import { appStateOf } from './standIns/reactNative';
import { startBundle } from './startBundle';
import { createAppProcess, type AppProcess } from './system/appProcess';
import type { Device } from './system/device';

/** Off screen, an app's timers run only for as long as it has work that the system knows of. */
const timersRun = (app: AppProcess) =>
  app.onScreen ||
  (app.device.platform === 'ios' ? app.watching : app.hasHeadlessTask());

/** The operating system's part: it starts, hides, kills and wakes the app. */
export function createPhone(
  device: Device,
  bundle: Script,
  server: TestServer,
) {
  let running: { app: AppProcess; fabric: Fabric } | null = null;

  function launch(onScreen: boolean, link?: string) {
    const now = server.clock.now();
    const app = createAppProcess(device, { now, onScreen, link });
    return (running = { app, fabric: startBundle(bundle, app, server) });
  }

  function current() {
    assert.ok(running, 'The app is not running');
    return running;
  }

  function setOnScreen(onScreen: boolean) {
    const { app } = current();
    app.onScreen = onScreen;
    app.emit('appStateDidChange', appStateOf(app));
  }

  function ringAlarms() {
    for (const [id, { notice, at }] of device.alarms) {
      if (at <= server.clock.now()) {
        device.alarms.delete(id);
        device.tray.set(id, notice);
        if (device.platform === 'android') {
          tellDelivered((running ?? launch(false)).app, notice);
        }
      }
    }
  }

  async function waitForIdle() {
    do {
      await Promise.all(running?.app.pending ?? []);
      await nextTurn();
    } while (running?.app.pending.size);
    const errors = running?.app.errors ?? [];
    assert.ok(errors.length === 0, `The app failed: ${errors.join('\n')}`);
  }

  /** The phone and the server share one clock, which only this moves. */
  async function passSecond() {
    await waitForIdle();
    await server.advance(SECOND);
    if (running) {
      const { app } = running;
      await app.clock.tickAsync(timersRun(app) ? SECOND : 0);
      app.clock.setSystemTime(server.clock.now());
      deliverFix(app);
    }
    ringAlarms();
    await waitForIdle();
  }

  return {
    current,
    async pass(milliseconds: number) {
      for (let left = milliseconds; left > 0; left -= SECOND) {
        await passSecond();
      }
    },
    /** By its icon, or by a link. */
    open(link?: string) {
      if (running) {
        setOnScreen(true);
        if (link) {
          running.app.emit('url', { url: link });
        }
      }
      const { app, fabric } = running ?? launch(true, link);
      if (fabric.views().length === 0) {
        const surface = { rootTag: 1, initialProps: {}, fabric: true };
        app.world.RN$AppRegistry.runApplication(appName, surface);
      }
    },
    lock: () => setOnScreen(false),
    kill() {
      device.tray.delete(current().app.serviceId ?? '');
      running = null;
    },
  };
}
export type Phone = ReturnType<typeof createPhone>;
