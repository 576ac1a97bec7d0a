import { SECOND } from '@guard/core/time/units';
import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { openTab } from './steps/operations';
import { CLOSEST_PHOTOGRAPH, standInForGoogle } from './support/googleMaps';
import { press, see } from './support/see';
import { PASSWORD, signIn } from './support/signIn';
import { agencySiteForTest } from './support/site';

/** A commander with the sample post open in the editor. */
async function editorForTest(mapsKey?: string, trouble = {}) {
  const { site, server, commander } = await agencySiteForTest({ mapsKey });
  const page = await site.open();
  const google = Object.assign(await standInForGoogle(page.context()), trouble);
  await page.evaluate(`{
    window.blocked = [];
    addEventListener('securitypolicyviolation', event => blocked.push(event.blockedURI));
  }`);
  await server.setPassword(commander.id, PASSWORD);
  await signIn(page, commander.member.email);
  await openTab(page, 'Posts');
  const openPost = () => press(page, /^Sample Post.*Circle/);
  await openPost();
  const map = page.getByRole('group', { name: 'Map for drawing the AOR' });
  await map.getByRole('img', { name: 'Centre of the circle' }).waitFor();
  const satellite = map.getByRole('button', {
    name: 'Show the satellite view',
  });
  return { site, page, google, map, satellite, openPost };
}

async function middleOf(part: Locator) {
  const { x, y, width, height } = (await part.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** In pixels, from where Google draws the post's centre to where the app does. */
async function mismatchOn(map: Locator) {
  const theirs = await middleOf(map.getByTestId('landmark'));
  const ours = await middleOf(map.getByLabel('Centre of the circle'));
  return Math.hypot(theirs.x - ours.x, theirs.y - ours.y);
}

test('shapes stay true to Google’s map through a pan, a zoom and the satellite view', async () => {
  const { site, page, google, map, satellite, openPost } =
    await editorForTest('sample-key');
  await satellite.waitFor();
  const { x, y } = await middleOf(map);
  await page.mouse.move(x, y + 100);
  await page.mouse.down();
  await page.mouse.move(x - 150, y + 40, { steps: 6 });
  await page.mouse.up();
  await page.mouse.wheel(0, -130);
  await expect
    .poll(() => page.evaluate('mapsMade.at(-1).getZoom()'))
    .toBeGreaterThan(19.3);
  await expect.poll(() => mismatchOn(map)).toBeLessThan(1);
  expect((await middleOf(map.getByTestId('landmark'))).x).toBeLessThan(x - 50);

  await satellite.click();
  await expect
    .poll(() => page.evaluate('mapsMade.at(-1).options'))
    .toMatchObject({ mapTypeId: 'hybrid', zoom: CLOSEST_PHOTOGRAPH });
  await map.getByRole('button', { name: 'Terms' }).click();
  expect(await page.evaluate('termsOpened')).toBe(true);
  expect(await mismatchOn(map)).toBeLessThan(1);

  const made = await page.evaluate('mapsMade.length');
  await press(page, 'Back');
  await openPost();
  await map.getByRole('button', { name: 'Show the street map' }).waitFor();
  expect(await page.evaluate('mapsMade.length')).toBe(made);
  await map.click({ position: { x: 200, y: 200 } });
  await expect.poll(() => mismatchOn(map)).toBeGreaterThan(100);

  expect(await page.evaluate('blocked')).toEqual([]);
  expect(google.asked[0].referrer).toBe(`${site.url}/`);
  expect(Object.fromEntries(google.asked[0].url.searchParams)).toMatchObject({
    key: 'sample-key',
    libraries: 'maps',
    auth_referrer_policy: 'origin',
  });
});

test.each([
  ['no key', undefined, {}],
  ['a refused key', 'sample-key', { takesKey: false }],
  ['tiles that never load', 'sample-key', { sendsTiles: false }],
])('with %s, the AOR is drawn on the grid', async (_, mapsKey, trouble) => {
  const { site, page, google, map, satellite } = await editorForTest(
    mapsKey,
    trouble,
  );
  await site.pass(10 * SECOND);
  if (!google.takesKey) {
    await see(page, 'Google refused the map key');
  }
  expect(google.asked.length > 0).toBe(mapsKey !== undefined);
  expect(await satellite.count()).toBe(0);
  // Two sets of grid lines, and the circle.
  expect(await map.locator('svg[viewBox^="-"] path[d^=M]').count()).toBe(3);
  await map.click({ position: { x: 200, y: 200 } });
  await press(page, 'Undo');
});

test('a map that could not reach Google tries again', async () => {
  const { site, google, satellite } = await editorForTest('sample-key', {
    isReachable: false,
  });
  await site.waitForIdle();
  expect(await satellite.count()).toBe(0);
  google.isReachable = true;
  await site.pass(31 * SECOND);
  await satellite.waitFor();
});
