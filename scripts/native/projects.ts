import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

const SCHEME = 'guardattendance';
export const PHONE_FONTS = 'src/assets/phone/fonts';
const fonts = () =>
  readdirSync(PHONE_FONTS).filter(file => file.endsWith('.ttf'));

function assertHolds(found: unknown[], needed: string[], where: string) {
  const missing = needed.filter(item => !found.includes(item));
  assert.ok(missing.length === 0, `${where} lacks ${missing.join(', ')}`);
}

const named = z.object({ name: z.string() });

const manifestSchema = z.object({
  manifest: z.object({
    'uses-permission': z.array(named),
    application: z.object({
      allowBackup: z.literal('false'),
      // React Native's Gradle plugin makes this false in a release.
      usesCleartextTraffic: z.literal('${usesCleartextTraffic}'),
      service: z.object({
        name: z.literal('app.notifee.core.ForegroundService'),
        foregroundServiceType: z.literal('location|specialUse'),
        property: z.object({
          name: z.literal('android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE'),
        }),
        replace: z.literal('android:foregroundServiceType'),
      }),
      activity: z.object({
        'intent-filter': z.array(
          z.object({ data: z.object({ scheme: z.string() }).optional() }),
        ),
      }),
    }),
  }),
});

export function checkManifest() {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  const xml = readFileSync('android/app/src/main/AndroidManifest.xml');
  const { manifest } = manifestSchema.parse(parser.parse(xml, true));
  assertHolds(
    manifest['uses-permission'].map(({ name }) => name),
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'CAMERA',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ].map(name => `android.permission.${name}`),
    'The manifest',
  );
  assertHolds(
    manifest.application.activity['intent-filter'].map(
      ({ data }) => data?.scheme,
    ),
    [SCHEME],
    'The activity',
  );
}

interface XmlNode {
  [tag: string]: XmlNode[];
}

function plistValue(node: XmlNode = {}): unknown {
  const [tag, children = []] = Object.entries(node)[0] ?? [];
  switch (tag) {
    case 'dict':
      // Keys and values alternate.
      return Object.fromEntries(
        children.flatMap((child, index) =>
          index % 2
            ? []
            : [[plistValue(child), plistValue(children[index + 1])]],
        ),
      );
    case 'array':
      return children.map(child => plistValue(child));
    case 'true':
    case 'false':
      return tag === 'true';
    default:
      return children[0]?.['#text'];
  }
}

const reason = z.string().min(1);

const infoPlistSchema = z.object({
  NSCameraUsageDescription: reason,
  NSFaceIDUsageDescription: reason,
  NSLocationWhenInUseUsageDescription: reason,
  NSLocationAlwaysAndWhenInUseUsageDescription: reason,
  // App Store Connect asks for this because react-native-share links the library.
  NSPhotoLibraryUsageDescription: reason,
  UIApplicationSceneManifest: z.object({
    UIApplicationSupportsMultipleScenes: z.literal(false),
    UISceneConfigurations: z.object({
      UIWindowSceneSessionRoleApplication: z.tuple([
        z.object({
          UISceneDelegateClassName: z.literal(
            '$(PRODUCT_MODULE_NAME).SceneDelegate',
          ),
        }),
      ]),
    }),
  }),
  NSAppTransportSecurity: z.object({
    NSAllowsArbitraryLoads: z.literal(false),
  }),
  CFBundleURLTypes: z.tuple([
    z.object({ CFBundleURLSchemes: z.tuple([z.literal(SCHEME)]) }),
  ]),
  UIBackgroundModes: z.array(z.string()),
  UIAppFonts: z.array(z.string()),
});

export function checkInfoPlist() {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreDeclaration: true,
  });
  const xml = readFileSync('ios/GuardAttendance/Info.plist');
  const [root]: XmlNode[] = parser.parse(xml, true);
  const info = infoPlistSchema.parse(plistValue(root?.plist?.[0]));
  assertHolds(info.UIBackgroundModes, ['location'], 'UIBackgroundModes');
  assertHolds(info.UIAppFonts, fonts(), 'UIAppFonts');
}

const xcodeObjectsSchema = z.record(
  z.string(),
  z.object({
    isa: z.string(),
    name: z.string().optional(),
    path: z.string().optional(),
    fileRef: z.string().optional(),
    files: z.array(z.string()).optional(),
  }),
);

export function checkXcodeProject() {
  const text = readFileSync(
    'ios/GuardAttendance.xcodeproj/project.pbxproj',
    'utf8',
  );
  const objects = xcodeObjectsSchema.parse(parseXcodeProject(text).objects);
  const builtFiles = Object.values(objects)
    .filter(({ isa }) => /^PBX(Resources|Sources)BuildPhase$/.test(isa))
    .flatMap(({ files = [] }) => files)
    .map(id => objects[objects[id]?.fileRef ?? '']);
  for (const file of builtFiles) {
    assert.ok(
      file?.path && existsSync(join('ios', file.path)),
      `The project builds ${file?.path ?? 'a file'}, which does not exist`,
    );
  }
  assertHolds(
    builtFiles.map(file => file?.name),
    [
      'AppDelegate.swift',
      'SceneDelegate.swift',
      'BootSplash.storyboard',
      ...fonts(),
    ],
    'The project',
  );
}
