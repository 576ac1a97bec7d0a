// Swift, Ruby, Gradle and Java cannot be compiled or run here, so their text is checked.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const GEOLOCATION = 'node_modules/@react-native-community/geolocation';

const codeIn = (path: string) =>
  readFileSync(path, 'utf8').replace(/^\s*(\/\/|# ).*$/gm, '');

function assertCode(path: string, duties: Record<string, RegExp>) {
  const code = codeIn(path);
  for (const [duty, pattern] of Object.entries(duties)) {
    assert.ok(pattern.test(code), `${path} does not ${duty}`);
  }
}

export function checkSceneDelegate() {
  assertCode('ios/GuardAttendance/SceneDelegate.swift', {
    'declare the delegate': /class SceneDelegate:.*UIWindowSceneDelegate/,
    "make the scene's window": /UIWindow\(windowScene:/,
    'start React Native': /startReactNative\([^)]*launchOptions: launchOptions/,
    'pass on a link that opens the app':
      /urlContexts[^}]*launchOptions\[\.url\] =/,
    'pass on a link while it runs':
      /func scene\(.*openURLContexts[^}]*RCTLinkingManager/,
  });
  assert.ok(
    !/UIWindow\(|startReactNative/.test(
      codeIn('ios/GuardAttendance/AppDelegate.swift'),
    ),
    'AppDelegate makes a window that belongs to no scene',
  );
}

export const checkPodTargets = () =>
  assertCode('ios/Podfile', {
    "raise every pod's target":
      /post_install do.*pods_project\.targets.*'IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/s,
  });

export function checkNotifeeRepository() {
  const folders = codeIn('android/build.gradle').matchAll(
    /maven \{ url = uri\("\$rootDir\/(.+)"\)/g,
  );
  assert.ok(
    [...folders].some(([, folder = '']) =>
      existsSync(
        join('android', folder, 'app/notifee/core/maven-metadata.xml'),
      ),
    ),
    'android/build.gradle names no repository that holds app.notifee:core',
  );
}

/** Without it, the app fails the first time that it asks the time. */
export function checkUptimePatch() {
  assertCode(`${GEOLOCATION}/js/NativeRNCGeolocation.ts`, {
    'declare getUptime': /getUptime\(\): number/,
  });
  assertCode(`${GEOLOCATION}/android/src/turbo/RNCGeolocationModule.java`, {
    'give the uptime': /double getUptime\(\)[^}]*elapsedRealtime\(\)/,
  });
  assertCode(`${GEOLOCATION}/ios/RNCGeolocation.mm`, {
    'give the uptime': /SYNCHRONOUS.*getUptime\)[^}]*CLOCK_MONOTONIC_RAW\)/,
  });
}
