import { demoCalls } from '@guard/core/api/demo';
import { flagCalls } from '@guard/core/api/flags';
import type { Role } from '@guard/core/schemas/role';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedDemo } from '../server/demo/seedDemo';
import { passFirstRun } from './steps/firstRun';
import { lockedStops } from './steps/lockedStops';
import { tourStops, type Stop } from './steps/tourStops';
import { cutOffText, seriousFaults } from './support/accessibility';
import { SIZES } from './support/browser';
import { press, see, shown } from './support/see';
import { startSite, type Site } from './support/site';

/** Set it to a folder to keep a picture of every screen. */
const PICTURES = process.env.TOUR_PICTURES;

const LOOKS = [
  { theme: 'dark', language: 'en' },
  { theme: 'light', language: 'fil' },
] as const;
type TourLook = (typeof LOOKS)[number];

/** In the order of the one-tap buttons. */
const ROLES = ['guard', 'commander', 'hr', 'admin'] as const;
type Visitor = (typeof ROLES)[number] | 'nobody';

let site: Site;
let stops: Record<Visitor, Stop[]>;

async function as(role: Role) {
  const { client } = site.server;
  const session = await client().call(demoCalls.signIn, { body: { role } });
  return client(session.accessToken);
}

beforeAll(async () => {
  site = await startSite({
    prepare: async ({ app, clock }) => void (await seedDemo(app, clock)),
  });
  const admin = await as('admin');
  const breaches = await admin.call(flagCalls.list, {
    query: { kind: 'aor_breach' },
  });
  stops = await tourStops(admin, await as('guard'), breaches.items.at(-1)!);
});

afterAll(async () => {
  await site.close();
  expect(site.pageErrors).toEqual([]);
});

async function loaded(page: Page) {
  await page
    .getByRole('main')
    .getByText(/./)
    .filter({ visible: true })
    .first()
    .waitFor();
  await site.waitForIdle();
  const spinners = page.locator('[role=progressbar]:has(svg)');
  await expect.poll(() => spinners.filter({ visible: true }).count()).toBe(0);
}

async function faultsOf(page: Page, name: string, { theme }: TourLook) {
  const faults: string[] = [];
  for (const size of ['narrow', 'desk'] as const) {
    await page.setViewportSize(SIZES[size]);
    await loaded(page);
    const cut = size === 'narrow' ? await cutOffText(page) : [];
    const found = [
      ...cut.map(text => `cut off: ${text}`),
      ...(await seriousFaults(page)),
    ];
    faults.push(...found.map(fault => `${name}, ${size}: ${fault}`));
    if (PICTURES) {
      await page.screenshot({
        path: `${PICTURES}/${theme}-${size}-${name}.png`,
      });
    }
  }
  await page.setViewportSize(SIZES.narrow);
  return faults;
}

async function tour(visitor: Visitor, look: TourLook) {
  const page = await site.open({ size: 'narrow', ...look });
  const faults: string[] = [];
  if (visitor !== 'nobody') {
    const buttons = page.getByRole('button', { name: /^(Try as|Subukan)/ });
    await buttons.nth(ROLES.indexOf(visitor)).click();
    await buttons.first().waitFor({ state: 'detached' });
  }
  if (visitor === 'guard') {
    faults.push(...(await faultsOf(page, 'first-run', look)));
    await passFirstRun(page);
  }
  for (const [name, path, shows, dialogs = {}] of stops[visitor]) {
    await page.goto(`${site.url}/app/${path}`);
    if (shows) {
      await shown(page, shows).first().waitFor();
    }
    faults.push(...(await faultsOf(page, name, look)));
    // A screen that a role cannot open gives way to another.
    expect(page.url()).toContain(`/app/${path.split('?')[0]}`);
    for (const [dialog, button] of Object.entries(dialogs)) {
      await press(page, button);
      await page.getByRole('dialog').waitFor();
      faults.push(...(await faultsOf(page, dialog, look)));
      await page.keyboard.press('Escape');
    }
  }
  await page.context().close();
  return faults.map(fault => `${look.theme}, ${look.language}, ${fault}`);
}

test.each(['nobody', ...ROLES] as const)(
  'signed in as %s, no screen has a serious fault or cut-off text',
  async visitor => {
    const faults = await Promise.all(LOOKS.map(look => tour(visitor, look)));
    expect(faults.flat()).toEqual([]);
  },
);

test('a link opened while signed out leads to its screen, above its own tab', async () => {
  const page = await site.open({ path: 'settings/audit' });
  await press(page, 'Try as Admin');

  await see(page, 'Newest first. Entries cannot be changed.');
  await page.reload();
  await page.getByRole('tab', { name: 'Settings', selected: true }).waitFor();
  await press(page, 'Back');
  await see(page, 'Agency rules');
});

// Last, because a lock cannot be undone.
test('after a lock, no screen has a serious fault or cut-off text', async () => {
  stops.hr = await lockedStops(await as('admin'));
  const faults = await Promise.all(LOOKS.map(look => tour('hr', look)));
  expect(faults.flat()).toEqual([]);
});
