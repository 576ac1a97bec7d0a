import { inForeground } from '../device/appState';
import {
  systemPermissions,
  type PermissionName,
  type Permissions,
} from '../device/systemPermissions';
import { createObservable, type Observable } from '../observable';

/** Both platforms grant background location only on top of precise location. */
export const PERMISSION_ORDER: readonly PermissionName[] = [
  'location',
  'backgroundLocation',
  'camera',
  'notifications',
];

const state = createObservable<Permissions | null>(null);
/** Android tells that it will not ask again only in the answer to a request. */
const blocked = new Set<PermissionName>();

/** Null until first checked. */
export const permissionsStore: Observable<Permissions | null> = state;

async function recheckPermissions() {
  const permissions = await systemPermissions.check();
  for (const name of blocked) {
    if (permissions[name] === 'granted') {
      blocked.delete(name);
    } else {
      permissions[name] = 'blocked';
    }
  }
  if (JSON.stringify(permissions) !== JSON.stringify(state.get())) {
    state.set(permissions);
  }
  return permissions;
}

async function ask(name: PermissionName) {
  const now = await recheckPermissions();
  const possible = name !== 'backgroundLocation' || now.location === 'granted';
  if (now[name] === 'denied' && possible) {
    if ((await systemPermissions.request(name)) === 'blocked') {
      blocked.add(name);
    }
    await recheckPermissions();
  }
}

/** Shows the system's question or, where it will not ask again, its Settings. */
export async function requestPermission(name: PermissionName) {
  const needed: PermissionName[] =
    name === 'backgroundLocation' ? ['location', name] : [name];
  const now = await recheckPermissions();
  if (needed.some(each => now[each] === 'blocked')) {
    await systemPermissions.openSettings();
    return;
  }
  for (const each of needed) {
    await ask(each);
  }
}

/** Asks for whatever can still be asked for, one question at a time. */
export async function askForEachPermission() {
  for (const name of PERMISSION_ORDER) {
    await ask(name);
  }
}

export function startPermissions() {
  const recheck = () => void recheckPermissions().catch(console.warn);
  inForeground.subscribe(() => inForeground.get() && recheck());
  systemPermissions.subscribe?.(recheck);
  recheck();
}
