import type { PermissionName } from '../../services/device/systemPermissions';
import { fakePhone } from './fakePhone';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

export const PERMISSIONS = {
  ANDROID: {
    ACCESS_FINE_LOCATION: FINE,
    ACCESS_COARSE_LOCATION: COARSE,
    ACCESS_BACKGROUND_LOCATION: 'android.permission.ACCESS_BACKGROUND_LOCATION',
    CAMERA: 'android.permission.CAMERA',
  },
  IOS: {
    LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE',
    LOCATION_ALWAYS: 'ios.permission.LOCATION_ALWAYS',
    CAMERA: 'ios.permission.CAMERA',
  },
};

function nameOf(permission: string): PermissionName {
  if (/BACKGROUND|ALWAYS/.test(permission)) {
    return 'backgroundLocation';
  }
  return permission.includes('CAMERA') ? 'camera' : 'location';
}

const statusOf = (name: PermissionName, permission?: string) =>
  permission === FINE && fakePhone.approximateOnly
    ? 'denied'
    : fakePhone.permissions[name];

/** Android never reports `blocked` from a check. */
const checked = (status: string) =>
  fakePhone.os === 'android' && status === 'blocked' ? 'denied' : status;

function ask(name: PermissionName) {
  const { permissions, approximateOnly, os } = fakePhone;
  const upgrade = name === 'location' && approximateOnly && os === 'android';
  const premature =
    name === 'backgroundLocation' && permissions.location !== 'granted';
  if ((permissions[name] !== 'denied' && !upgrade) || premature) {
    return;
  }
  const answer = fakePhone.answers[name] ?? 'granted';
  fakePhone.asked.push(name);
  permissions[name] = answer === 'approximate' ? 'granted' : answer;
  if (name === 'location') {
    fakePhone.approximateOnly = answer === 'approximate';
  }
}

export const check = async (permission: string) =>
  checked(statusOf(nameOf(permission), permission));

export async function request(permission: string) {
  // Android 12 ignores a request for precise location alone.
  if (permission !== FINE) {
    ask(nameOf(permission));
  }
  return statusOf(nameOf(permission), permission);
}

export async function requestMultiple(wanted: string[]) {
  // Android 11 ignores a request that mixes foreground and background location.
  if (wanted.length === 2 && wanted.includes(FINE) && wanted.includes(COARSE)) {
    ask('location');
  }
  return Object.fromEntries(wanted.map(p => [p, statusOf(nameOf(p), p)]));
}

export async function checkLocationAccuracy() {
  if (fakePhone.os === 'android' || statusOf('location') !== 'granted') {
    throw new Error('The location accuracy cannot be checked.');
  }
  return fakePhone.approximateOnly ? 'reduced' : 'full';
}

export const checkNotifications = async () => ({
  status: checked(statusOf('notifications')),
  settings: {},
});

export async function requestNotifications() {
  ask('notifications');
  return { status: statusOf('notifications'), settings: {} };
}

export async function openSettings() {
  fakePhone.settingsOpened.push('app');
}
