// All that can be checked of the phone apps without the Android SDK or Xcode.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  bundlePath,
  checkAutolinking,
  checkBundle,
  checkCodegen,
} from './native/builds';
import {
  checkInfoPlist,
  checkManifest,
  checkXcodeProject,
} from './native/projects';
import { checkShift } from './native/release/workShift';
import {
  checkNotifeeRepository,
  checkPodTargets,
  checkSceneDelegate,
  checkUptimePatch,
} from './native/sources';

const output = mkdtempSync(join(tmpdir(), 'guard-attendance-native-'));

const checks: Record<string, () => void | Promise<void>> = {
  'Android manifest': checkManifest,
  "Notifee's Maven repository": checkNotifeeRepository,
  'Info.plist': checkInfoPlist,
  'Xcode project': checkXcodeProject,
  'Scene life cycle': checkSceneDelegate,
  "Pods' targets": checkPodTargets,
  'Uptime patch': checkUptimePatch,
  Autolinking: checkAutolinking,
  'Android codegen': () => checkCodegen('android', output),
  'iOS codegen': () => checkCodegen('ios', output),
  'Android bundle and Hermes': () => checkBundle('android', output),
  'iOS bundle and Hermes': () => checkBundle('ios', output),
  'A shift on the Android bundle': () =>
    checkShift('android', bundlePath('android', output)),
  'A shift on the iOS bundle': () =>
    checkShift('ios', bundlePath('ios', output)),
};

for (const [name, check] of Object.entries(checks)) {
  try {
    await check();
    console.log(`✓ ${name}`);
  } catch (error) {
    console.error(`✗ ${name}:`, error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
rmSync(output, { recursive: true });
