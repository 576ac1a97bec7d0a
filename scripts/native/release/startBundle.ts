import type { Script } from 'node:vm';
import type { TestServer } from '../../../server/testing/testServer';
import { animationModules } from './standIns/animation';
import { createFabric } from './standIns/fabric';
import { geolocationModules } from './standIns/geolocation';
import { handsetModules } from './standIns/handset';
import { networkModules } from './standIns/network';
import { nitroModules } from './standIns/nitro';
import { notifeeModules } from './standIns/notifee';
import { runtimeGlobals } from './standIns/reactNative';
import type { AppProcess } from './system/appProcess';

/** Runs a release bundle, with each library's own JavaScript. Only native code is replaced. */
export function startBundle(
  bundle: Script,
  app: AppProcess,
  server: TestServer,
) {
  const fabric = createFabric(app);
  const libraries = {
    ...animationModules(app),
    ...geolocationModules(app),
    ...handsetModules(app),
    ...networkModules(app, server.app.http),
    ...nitroModules(app),
    ...notifeeModules(app),
  };
  Object.assign(app.world, runtimeGlobals(app, libraries), fabric.globals);
  bundle.runInContext(app.world);
  return fabric;
}
