import { chromium, type Browser } from 'playwright-core';
import { findChromium } from '../../scripts/findProgram';

export const SIZES = {
  narrow: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  desk: { width: 1360, height: 860 },
};

export interface Look {
  size?: keyof typeof SIZES;
  theme?: 'dark' | 'light';
  language?: 'en' | 'fil';
  /** The device's own zone, which no screen should follow. */
  timezoneId?: string;
}

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      // No test may reach beyond this machine, as a map with a key would try to.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  });

/** A browser profile of its own, with the preferences already chosen. */
export async function openDevice(
  browser: Browser,
  { size = 'desk', theme = 'dark', language = 'en', timezoneId = 'UTC' }: Look,
) {
  const device = await browser.newContext({
    viewport: SIZES[size],
    timezoneId,
  });
  device.setDefaultTimeout(20_000);
  const preferences = JSON.stringify({
    theme: JSON.stringify(theme),
    language: JSON.stringify(language),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  });
  await device.addInitScript(
    `if (origin !== 'null') localStorage['preferences/persist:preferences'] ??= ${JSON.stringify(preferences)}`,
  );
  return device;
}
