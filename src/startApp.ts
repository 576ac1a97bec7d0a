import { startStore } from './redux/store';
import { storage } from './services/device/storage';
import { startDutyServices } from './services/startDutyServices';
import { followRole, syncSession } from './services/account/account';
import { restoreSession } from './services/session/session';
import { startWatch } from './services/watch/watch';

let starting: Promise<void> | undefined;

async function start() {
  await storage.unlock();
  await restoreSession();
  await startStore();
  startDutyServices();
  startWatch();
  followRole();
  void syncSession();
}

/** Runs once and waits for no network. It can be tried again if the keychain refused. */
export const startApp = () =>
  (starting ??= start().catch(error => {
    starting = undefined;
    throw error;
  }));
